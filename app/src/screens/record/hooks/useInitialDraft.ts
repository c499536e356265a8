import { useState } from 'react';

import { useLocale } from '@/contexts/useLocale';
import { useServices } from '@/contexts/useServices';
import { useSettings } from '@/contexts/useSettings';
import { useSystemSettings } from '@/contexts/useSystem';
import { usePresets } from '@/hooks/usePresets';
import { toRecordDraft } from '@/lib/records/recordDraft';
import { createRecord, getInstantOnDate, toRecordTime } from '@/lib/records/records';
import type { RecordDraft } from '@/schemas/draft.schema';
import type { CoffeeRecord, DrinkValues } from '@/schemas/record.schema';
import type { RecordFormSource } from '@/types/navigation.types';
import type { LocalDate } from '@/types/time.types';

/** The draft that the form opens with. A new record gets its id here, so saving twice stores it once. */
export function useInitialDraft(source: RecordFormSource): RecordDraft {
  const { createId } = useServices();
  const { timeZone } = useSystemSettings();
  const { defaultCupSizeMl, currency } = useSettings();
  const { inputFormat } = useLocale();
  const presets = usePresets();

  function createDraft(record: CoffeeRecord): RecordDraft {
    const preset = presets.find(({ id }) => id === record.presetId);
    return toRecordDraft(record, preset, inputFormat);
  }

  function createNewDraft(drink: DrinkValues, date: LocalDate | undefined, nowMs: number): RecordDraft {
    const instantMs = date === undefined ? nowMs : getInstantOnDate(date, nowMs, timeZone);
    return createDraft(createRecord(createId(), drink, toRecordTime(instantMs, timeZone), nowMs));
  }

  const [initialDraft] = useState((): RecordDraft => {
    if (source.mode === 'edit') return { ...createDraft(source.record), storedRecord: source.record };
    if (source.mode === 'restore') return source.draft;
    if (source.drink !== undefined) return createNewDraft(source.drink, source.date, Date.now());

    const blankDrink = {
      drinkName: '',
      cupSizeMl: defaultCupSizeMl,
      caffeineMg: 0,
      sugarG: 0,
      priceMinor: 0,
      currency,
      presetId: null,
    };
    return { ...createNewDraft(blankDrink, source.date, Date.now()), caffeineText: '', sugarText: '' };
  });
  return initialDraft;
}
