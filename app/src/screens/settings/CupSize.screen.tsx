import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SizeField } from '@/components/form/SizeField';
import { useLocale } from '@/contexts/useLocale';
import { useSettings } from '@/contexts/useSettings';
import { SettingEditorLayout } from '@/layouts/SettingEditor.layout';
import { parseSizeInput, toSizeText } from '@/lib/amounts/amountInput';

import { useNumberSetting } from './hooks/useNumberSetting';

export function CupSizeScreen(): ReactNode {
  const { t } = useTranslation();
  const { inputFormat } = useLocale();
  const initialText = toSizeText(useSettings().defaultCupSizeMl, inputFormat);
  const { fieldProps, saveSetting } = useNumberSetting('defaultCupSizeMl', initialText, (text) =>
    parseSizeInput(text, inputFormat),
  );

  return (
    <SettingEditorLayout
      title={t('common.cupSize')}
      description={t('settings.cupSize.description')}
      onSave={saveSetting}
    >
      <SizeField label={t('settings.cupSize.title')} {...fieldProps} />
    </SettingEditorLayout>
  );
}
