import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/settings/SettingsGroup';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { Text } from '@/components/Text';
import { MainLayout } from '@/layouts/Main.layout';
import type { StackScreenProps } from '@/types/navigation.types';

import { ExportSummary } from './components/ExportSummary';
import { ProgressCard } from './components/ProgressCard';
import { useExport } from './hooks/useExport';

export function ExportScreen({ route }: StackScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const isBackup = route.params.format === 'json';
  const { summary, expectedBytes, includesPhotos, progress, warnings, ...actions } = useExport(
    route.params.format,
  );

  const footer =
    progress === null ? (
      <Button
        icon={Share}
        label={t('backup.export.action')}
        isDisabled={!summary}
        onPress={actions.startExport}
      />
    ) : (
      <>
        <ProgressCard label={t('backup.export.progress')} fraction={progress} />
        <Button variant="tertiary" label={t('common.cancel')} onPress={actions.cancelExport} />
      </>
    );

  return (
    <MainLayout title={t(isBackup ? 'backup.export.title' : 'csv.export.title')} footer={footer}>
      {warnings.map((warning) => (
        <Notice key={warning} message={warning} />
      ))}
      <Text tone="muted" className="px-1">
        {t(isBackup ? 'backup.export.description' : 'csv.export.description')}
      </Text>
      <ExportSummary summary={summary} expectedBytes={expectedBytes} />
      {isBackup && (
        <RowGroup>
          <SwitchRow
            label={t('backup.export.includePhotos')}
            description={
              summary ? t('backup.photoCount', { count: summary.photoCount }) : t('backup.counting')
            }
            isSelected={includesPhotos}
            onChange={actions.setIncludesPhotos}
          />
        </RowGroup>
      )}
    </MainLayout>
  );
}
