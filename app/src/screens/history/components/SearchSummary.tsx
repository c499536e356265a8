import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import type { SearchTotals } from '@/services/records/historyScan.service';

import { SearchSpinner } from './SearchSpinner';

/** The figures grow while the search runs, and are announced once they are final. */
export function SearchSummary({ totals }: { totals: SearchTotals }): ReactNode {
  const { t } = useTranslation();
  const { formatSpend } = useFormatter();
  const found = t('history.found', { count: totals.cupCount });
  const spent = t('history.spent', { amount: formatSpend(totals.spend).join(' + ') });
  const announcement = totals.isFinal ? `${found}, ${spent}` : undefined;
  useAnnouncement(announcement);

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
