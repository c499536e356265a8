import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/settings/SettingsGroup';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/useServices';
import { useFormatter } from '@/hooks/useFormatter';
import { useShowToast } from '@/hooks/useShowToast';
import { useUnreadableValues } from '@/hooks/useUnreadableValues';
import { MainLayout } from '@/layouts/Main.layout';
import { localDateSchema } from '@/schemas/fields.schema';
import { parseDayKey } from '@/services/records/day.service';
import { shareUnreadableValues } from '@/services/store/unreadable.service';

export function UnreadableDataScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const { formatDate } = useFormatter();
  const unreadableValues = useUnreadableValues();

  function describeKey(key: string): string {
    const date = localDateSchema.safeParse(parseDayKey(key)).data;
    return date === undefined ? t('unreadable.appData', { key }) : formatDate(date, 'longWithYear');
  }

  function shareValues(): void {
    shareUnreadableValues(services).catch(() =>
      showToast({ message: t('common.writeFailed'), isError: true }),
    );
  }

  return (
    <MainLayout
      title={t('unreadable.title')}
      footer={<Button icon={Share} label={t('unreadable.share')} onPress={shareValues} />}
    >
      <Text tone="muted" className="px-1">
        {t('unreadable.description')}
      </Text>
      <RowGroup>
        {unreadableValues.map(({ key }, index) => (
          <Text key={index} className="p-4">
            {describeKey(key)}
          </Text>
        ))}
      </RowGroup>
    </MainLayout>
  );
}
