import { useTranslation } from 'react-i18next';

import { useLocale } from '@/contexts/useLocale';
import { useSettings } from '@/contexts/useSettings';
import { useSystemSettings } from '@/contexts/useSystem';
import { usePresetName, usePresets } from '@/hooks/usePresets';
import type { CsvContext } from '@/lib/csv/csv.types';
import { normalizeUnit } from '@/lib/csv/units';

const UNITS = ['mg', 'g', 'ml', 'flOz'] as const;

export function useCsvContext(): CsvContext {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { timeZone } = useSystemSettings();
  const settings = useSettings();
  const presets = usePresets();
  const getPresetName = usePresetName();

  return {
    labels: {
      date: [t('csv.columns.date'), t('record.dateTime')],
      time: [t('csv.columns.time')],
      drink: [t('record.drinkName'), t('csv.columns.drink')],
      size: [t('common.cupSize'), t('csv.columns.size')],
      caffeine: [t('common.caffeine')],
      sugar: [t('common.sugar')],
      price: [t('common.price'), t('common.spent')],
      currency: [t('common.currency')],
      notes: [t('record.notes')],
    },
    unitsByLabel: new Map(UNITS.map((unit) => [normalizeUnit(t(`units.${unit}`)), normalizeUnit(unit)])),
    locale,
    timeZone,
    settings,
    defaultDrinkName: t('csv.defaultDrinkName'),
    presets: presets.map((preset) => ({ preset, names: [preset.name, getPresetName(preset)] })),
  };
}
