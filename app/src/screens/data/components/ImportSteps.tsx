import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { usePickImportFile } from '@/hooks/usePickImportFile';
import { MainLayout } from '@/layouts/Main.layout';
import type { StackParamList } from '@/types/navigation.types';

import type { ImportFlow } from '../hooks/useImportFlow';
import { FileCard } from './FileCard';
import { ImportFailure } from './ImportFailure';
import { ProgressCard } from './ProgressCard';

export type PickedFile = StackParamList['Import'];

interface ImportStepsProps<Preview> {
  title: string;
  file: PickedFile;
  flow: ImportFlow<Preview>;
  /** Replaces the progress card while reading waits for the user's answer. */
  prompt?: ReactNode;
  describeFile: (preview: Preview) => string;
  renderPreview: (preview: Preview) => ReactNode;
  isEmpty?: (preview: Preview) => boolean;
  onImport: (preview: Preview) => void;
}

/** Lays out the current step of an import, with that step's one button below it. */
export function ImportSteps<Preview>({
  title,
  file,
  flow,
  prompt,
  describeFile,
  renderPreview,
  isEmpty,
  onImport,
}: ImportStepsProps<Preview>): ReactNode {
  const { t } = useTranslation();
  const pickImportFile = usePickImportFile();
  const { step, cancelImport } = flow;

  function renderButton(): ReactNode {
    switch (step.name) {
      case 'preview':
        return (
          <Button
            icon={Download}
            label={t('backup.import.action')}
            isDisabled={isEmpty?.(step.preview)}
            onPress={() => onImport(step.preview)}
          />
        );
      case 'failed':
        return (
          <Button label={t('backup.import.chooseAnother')} onPress={() => pickImportFile(file.format)} />
        );
      default:
        return <Button variant="tertiary" label={t('common.cancel')} onPress={cancelImport} />;
    }
  }

  function renderContent(): ReactNode {
    if (step.name === 'preview') return renderPreview(step.preview);
    if (step.name === 'failed') return <ImportFailure failure={step.failure} />;
    const label = t(step.name === 'reading' ? 'backup.import.reading' : 'backup.import.progress');
    return (
      prompt ?? <ProgressCard label={label} fraction={step.progress} hint={t('backup.import.progressHint')} />
    );
  }

  return (
    <MainLayout title={title} footer={renderButton()}>
      <FileCard
        fileName={file.name}
        detail={step.name === 'preview' ? describeFile(step.preview) : undefined}
      />
      {renderContent()}
    </MainLayout>
  );
}
