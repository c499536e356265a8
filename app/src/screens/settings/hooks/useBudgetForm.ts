import { useState } from 'react';

import { useLocale } from '@/contexts/useLocale';
import { useSettings } from '@/contexts/useSettings';
import { parseMoneyInput, toMoneyText } from '@/lib/amounts/amountInput';
import { budgetMinorSchema } from '@/schemas/settings.schema';
import type { ValidationIssue } from '@/types/validation.types';

import { useSettingsEditor } from './useSettingsEditor';

interface BudgetForm {
  amountText: string;
  currency: string;
  issue: ValidationIssue | undefined;
  hasBudget: boolean;
  setAmountText: (text: string) => void;
  setCurrency: (currency: string) => void;
  saveBudget: () => void;
  removeBudget: () => void;
}

/** A blank amount means no budget. */
export function useBudgetForm(): BudgetForm {
  const { monthlyBudget, currency: defaultCurrency } = useSettings();
  const { inputFormat } = useLocale();
  const initialCurrency = monthlyBudget?.currency ?? defaultCurrency;
  const initialText = monthlyBudget
    ? toMoneyText(monthlyBudget.amountMinor, initialCurrency, inputFormat)
    : '';
  const [amountText, setAmountText] = useState(initialText);
  const [currency, setCurrency] = useState(initialCurrency);
  const isDirty = amountText !== initialText || currency !== initialCurrency;
  const saveChanges = useSettingsEditor(isDirty);
  const amount =
    amountText.trim() === '' ? null : parseMoneyInput(amountText, currency, inputFormat, budgetMinorSchema);

  function removeBudget(): void {
    saveChanges({ monthlyBudget: null });
  }

  function saveBudget(): void {
    if (!isDirty) saveChanges({});
    else if (amount === null) removeBudget();
    else if (amount.ok) saveChanges({ monthlyBudget: { amountMinor: amount.value, currency } });
  }

  return {
    amountText,
    currency,
    issue: amount === null || amount.ok ? undefined : amount.error,
    hasBudget: monthlyBudget !== null,
    setAmountText,
    setCurrency,
    saveBudget,
    removeBudget,
  };
}
