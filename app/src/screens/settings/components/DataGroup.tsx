import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { usePickImportFile } from '@/hooks/usePickImportFile';
import { useUnreadableValues } from '@/hooks/useUnreadableValues';

import { DeleteAllRow } from './DeleteAllRow';
import { ExportJsonRow } from './ExportJsonRow';

export function DataGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickImportFile = usePickImportFile();
  const hasUnreadableValues = useUnreadableValues().length > 0;

  return (
    <SettingsGroup title={t('settings.groups.data')}>
      <ExportJsonRow />
      <SettingsRow icon={Download} title={t('backup.import.title')} onPress={() => pickImportFile('json')} />
      <SettingsRow
        icon={FileUp}
        title={t('csv.export.title')}
        onPress={() => navigation.navigate('Export', { format: 'csv' })}
      />
      <SettingsRow icon={FileDown} title={t('csv.import.title')} onPress={() => pickImportFile('csv')} />
      {hasUnreadableValues && (
        <SettingsRow
          icon={TriangleAlert}
          title={t('unreadable.title')}
          onPress={() => navigation.navigate('UnreadableData')}
        />
      )}
      <DeleteAllRow />
    </SettingsGroup>
  );
}
