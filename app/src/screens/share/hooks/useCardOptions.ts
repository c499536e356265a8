import { useSettings } from '@/contexts/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { listRecordImages } from '@/lib/images/imageNames';
import type { CoffeeRecord } from '@/schemas/record.schema';
import { SHARE_CARD_FIELDS, type ShareCardField, type ShareCardTheme } from '@/schemas/shareCard.schema';

export interface CardOptions {
  theme: ShareCardTheme;
  /** The fields for which the record has a value. */
  availableFields: ShareCardField[];
  shownFields: ShareCardField[];
  selectTheme: (theme: ShareCardTheme) => void;
  toggleField: (field: ShareCardField) => void;
}

/** The choices are settings, so the next card starts with them. */
export function useCardOptions(record: CoffeeRecord): CardOptions {
  const { theme, hiddenFields } = useSettings().shareCard;
  const updateSettings = useUpdateSettings();

  function hasValue(field: ShareCardField): boolean {
    if (field === 'photo') return listRecordImages(record).length > 0;
    return field !== 'price' || record.priceMinor > 0;
  }

  function toggleField(field: ShareCardField): void {
    const nextHiddenFields = hiddenFields.includes(field)
      ? hiddenFields.filter((hiddenField) => hiddenField !== field)
      : [...hiddenFields, field];
    updateSettings({ shareCard: { theme, hiddenFields: nextHiddenFields } });
  }

  const availableFields = SHARE_CARD_FIELDS.filter(hasValue);
  return {
    theme,
    availableFields,
    shownFields: availableFields.filter((field) => !hiddenFields.includes(field)),
    selectTheme: (nextTheme) => updateSettings({ shareCard: { theme: nextTheme, hiddenFields } }),
    toggleField,
  };
}
