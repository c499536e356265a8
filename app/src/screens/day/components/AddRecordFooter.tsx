import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/types/time.types';

export function AddRecordFooter({ date, isDisabled }: { date: LocalDate; isDisabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {isDisabled && (
        <Text variant="detail" tone="muted" className="text-right">
          {t('day.tooFarAhead')}
        </Text>
      )}
      <Button
        icon={Plus}
        label={t('common.addRecord')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('Record', { mode: 'create', date })}
        className="max-w-full self-end"
      />
    </>
  );
}
