import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PriceField } from '@/components/form/PriceField';
import { SettingEditorLayout } from '@/layouts/SettingEditor.layout';

import { useBudgetForm } from './hooks/useBudgetForm';

export function BudgetScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useBudgetForm();

  return (
    <SettingEditorLayout
      title={t('stats.budget.shortTitle')}
      description={t('stats.budget.description')}
      onSave={form.saveBudget}
    >
      <PriceField
        label={t('stats.budget.title')}
        placeholder={t('common.off')}
        value={form.amountText}
        currency={form.currency}
        issue={form.issue}
        onChangeText={form.setAmountText}
        onChangeCurrency={form.setCurrency}
      />
      {form.hasBudget && (
        <Button variant="tertiary" label={t('stats.budget.remove')} onPress={form.removeBudget} />
      )}
    </SettingEditorLayout>
  );
}
