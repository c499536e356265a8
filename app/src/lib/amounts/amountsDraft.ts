import type { AmountsDraft } from '@/schemas/draft.schema';
import { caffeineMgSchema, sugarGSchema } from '@/schemas/fields.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';

import type { FieldResults } from '../validation';
import {
  type AmountResult,
  type InputFormat,
  parseMoneyInput,
  parseNumberInput,
  parseSizeInput,
  toMoneyText,
  toSizeText,
} from './amountInput';
import { toDecimalText } from './decimal';

export const AMOUNT_FIELDS = ['cupSizeMl', 'caffeineMg', 'sugarG', 'priceMinor'] as const;

export type Amounts = Pick<CoffeeRecord, (typeof AMOUNT_FIELDS)[number]>;

/** A price of 0 becomes a blank field. */
export function toAmountsDraft(amounts: Amounts, currency: string, format: InputFormat): AmountsDraft {
  return {
    sizeText: toSizeText(amounts.cupSizeMl, format),
    exactSizeMl: amounts.cupSizeMl,
    caffeineText: toDecimalText(amounts.caffeineMg, format),
    sugarText: toDecimalText(amounts.sugarG, format),
    priceText: amounts.priceMinor === 0 ? '' : toMoneyText(amounts.priceMinor, currency, format),
    currency,
  };
}

export function parseDraftSize(draft: AmountsDraft, format: InputFormat): AmountResult {
  return draft.exactSizeMl === null
    ? parseSizeInput(draft.sizeText, format)
    : { ok: true, value: draft.exactSizeMl };
}

/** Blank caffeine, sugar and price parse as 0. */
export function parseAmountsDraft(draft: AmountsDraft, format: InputFormat): FieldResults<Amounts> {
  return {
    cupSizeMl: parseDraftSize(draft, format),
    caffeineMg: parseNumberInput(draft.caffeineText.trim() || '0', format, caffeineMgSchema),
    sugarG: parseNumberInput(draft.sugarText.trim() || '0', format, sugarGSchema),
    priceMinor: parseMoneyInput(draft.priceText.trim() || '0', draft.currency, format),
  };
}
