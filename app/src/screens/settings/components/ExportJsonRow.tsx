import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsRow } from '@/components/settings/SettingsRow';
import { useStoreQuery } from '@/contexts/useStoreQuery';
import { useToday } from '@/contexts/useSystem';
import { useFormatter } from '@/hooks/useFormatter';
import { readExportStatus } from '@/services/backup/lastExport.service';

export function ExportJsonRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatRelativeDay } = useFormatter();
  const { lastExportDate, isReminderDue } = useStoreQuery(['exportStatus', today], (store) =>
    readExportStatus(store, today),
  );

  const description =
    lastExportDate === null
      ? t(isReminderDue ? 'backup.export.firstReminder' : 'backup.export.neverExported')
      : t(isReminderDue ? 'backup.export.reminder' : 'backup.export.lastExported', {
          date: formatRelativeDay(lastExportDate),
        });

  return (
    <SettingsRow
      icon={Upload}
      title={t('backup.export.title')}
      description={description}
      trailing={isReminderDue && <View className="size-2 rounded-full bg-warning" />}
      onPress={() => navigation.navigate('Export', { format: 'json' })}
    />
  );
}
