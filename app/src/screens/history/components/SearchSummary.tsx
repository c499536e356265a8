import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { SearchTotals } from '@/services/historyScan.service';

import { SearchSpinner } from './SearchSpinner';

/** The figures grow while the search runs, and are announced once they are final. */
export function SearchSummary({ totals }: { totals: SearchTotals }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSpend } = useFormatter();
  const found = t('history.found', { count: totals.cupCount });
  const spent = t('history.spent', { amount: formatSpend(totals.spend).join(' + ') });
  const announcement = totals.isFinal ? `${found}, ${spent}` : null;

  useEffect(() => {
    if (announcement !== null && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement, navigation]);

  if (totals.cupCount === 0) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={announcement ?? t('history.searching')}
      className="flex-row items-center gap-2 rounded-2xl bg-accent-soft px-4 py-2.5"
    >
      {!totals.isFinal && <SearchSpinner />}
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {found}
        </Text>
        <Text variant="label" className="shrink">
          {spent}
        </Text>
      </View>
    </View>
  );
}
