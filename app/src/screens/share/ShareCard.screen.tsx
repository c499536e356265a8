import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { MainLayout } from '@/layouts/Main.layout';
import type { StackScreenProps } from '@/types/navigation.types';

import { CardPreview } from './components/CardPreview';
import { ExportButtons } from './components/ExportButtons';
import { FieldToggles } from './components/FieldToggles';
import { ThemePicker } from './components/ThemePicker';
import { useCardContent } from './hooks/useCardContent';
import { useCardExport } from './hooks/useCardExport';
import { useCardOptions } from './hooks/useCardOptions';
import { useCardPhoto } from './hooks/useCardPhoto';
import { PendingLoadsContext } from './hooks/usePendingLoad';

export function ShareCardScreen({ route }: StackScreenProps<'ShareCard'>): ReactNode {
  const { record } = route.params;
  const { t } = useTranslation();
  const options = useCardOptions(record);
  const { photo, isLoading, isUnreadable } = useCardPhoto(record);
  const content = useCardContent(record, photo, options.shownFields);
  const { cardRef, pendingLoads, isExporting, saveCard, shareCard } = useCardExport();

  return (
    <MainLayout
      title={t('record.shareCard')}
      footer={<ExportButtons isDisabled={isExporting} onSave={saveCard} onShare={shareCard} />}
    >
      {isUnreadable && <Notice message={t('share.photoUnreadable')} />}
      <PendingLoadsContext value={pendingLoads}>
        <CardPreview ref={cardRef} theme={options.theme} content={content} isLoading={isLoading} />
      </PendingLoadsContext>
      <ThemePicker selectedTheme={options.theme} onSelect={options.selectTheme} />
      <FieldToggles options={options} />
    </MainLayout>
  );
}
