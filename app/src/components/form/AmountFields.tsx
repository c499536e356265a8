import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEffectiveWidth, useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import type { Amounts } from '@/lib/amounts/amountsDraft';
import type { FieldIssues } from '@/lib/validation';
import type { AmountsDraft } from '@/schemas/draft.schema';

import { PriceField } from './PriceField';
import { SizeField } from './SizeField';
import { NumberField } from './TextField';

const THREE_COLUMN_MIN_WIDTH = 370;

interface AmountFieldsProps {
  draft: AmountsDraft;
  issues: FieldIssues<Amounts>;
  onEdit: (edit: Partial<AmountsDraft>) => void;
}

function useColumnClasses(): string {
  const effectiveWidth = useEffectiveWidth();
  if (useIsSingleColumn()) return 'w-full';
  return effectiveWidth < THREE_COLUMN_MIN_WIDTH ? 'grow basis-2/5' : 'flex-1';
}

/** Size, caffeine, sugar and price, for the record form and the preset editor. */
export function AmountFields({ draft, issues, onEdit }: AmountFieldsProps): ReactNode {
  const { t } = useTranslation();
  const columnClasses = useColumnClasses();

  return (
    <>
      <SizeField
        label={t('common.cupSize')}
        value={draft.sizeText}
        issue={issues.cupSizeMl}
        onChangeText={(sizeText) => onEdit({ sizeText, exactSizeMl: null })}
      />
      <View className="flex-row flex-wrap gap-x-2 gap-y-3">
        <View className={columnClasses}>
          <NumberField
            label={t('common.caffeine')}
            unit={t('units.mg')}
            placeholder="0"
            value={draft.caffeineText}
            issue={issues.caffeineMg}
            onChangeText={(caffeineText) => onEdit({ caffeineText })}
          />
        </View>
        <View className={columnClasses}>
          <NumberField
            label={t('common.sugar')}
            unit={t('units.g')}
            placeholder="0"
            value={draft.sugarText}
            issue={issues.sugarG}
            onChangeText={(sugarText) => onEdit({ sugarText })}
          />
        </View>
        <View className={`${columnClasses} min-w-32`}>
          <PriceField
            label={t('common.price')}
            placeholder="0"
            value={draft.priceText}
            issue={issues.priceMinor}
            currency={draft.currency}
            onChangeText={(priceText) => onEdit({ priceText })}
            onChangeCurrency={(currency) => onEdit({ currency })}
          />
        </View>
      </View>
    </>
  );
}
