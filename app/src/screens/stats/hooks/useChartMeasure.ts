import { useState } from 'react';

import { useSettings } from '@/contexts/useSettings';
import type { Money } from '@/lib/amounts/money';
import type { Measure } from '@/lib/stats/measures';

export interface ChartMeasure {
  measure: Measure;
  /** The currencies that spend can be charted in. */
  currencies: string[];
  selectKind: (kind: Measure['kind']) => void;
  selectCurrency: (currency: string) => void;
}

/** The measure that the chart shows. Spend is always in a currency of the period's `spend`, if it has any. */
export function useChartMeasure(spend: readonly Money[]): ChartMeasure {
  const settings = useSettings();
  const [kind, selectKind] = useState<Measure['kind']>('caffeine');
  const [selectedCurrency, selectCurrency] = useState<string | null>(null);
  const currencies = spend.map(({ currency }) => currency);
  const currency =
    currencies.find((code) => code === selectedCurrency) ??
    currencies.find((code) => code === settings.currency) ??
    currencies[0] ??
    settings.currency;
  return {
    measure: kind === 'spend' ? { kind, currency } : { kind },
    currencies,
    selectKind,
    selectCurrency,
  };
}
