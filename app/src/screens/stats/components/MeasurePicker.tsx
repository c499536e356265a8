import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartMeasure } from '../hooks/useChartMeasure';
import { PillGroup } from './PillGroup';

export function MeasurePicker({ measure, currencies, selectKind, selectCurrency }: ChartMeasure): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PillGroup
        label={t('stats.chart.measure')}
        options={[
          { value: 'caffeine', label: t('common.caffeine') },
          { value: 'spend', label: t('stats.spend') },
          { value: 'sugar', label: t('common.sugar') },
          { value: 'cups', label: t('common.cups') },
        ]}
        value={measure.kind}
        onChange={selectKind}
      />
      {measure.kind === 'spend' && currencies.length > 1 && (
        <PillGroup
          label={t('common.currency')}
          options={currencies.map((currency) => ({ value: currency, label: currency }))}
          value={measure.currency}
          onChange={selectCurrency}
        />
      )}
    </>
  );
}
