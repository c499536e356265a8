import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { Icon } from '@/components/Icon';

import type { CardOptions } from '../hooks/useCardOptions';

export function FieldToggles({ options }: { options: CardOptions }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={t('share.shownFields')}
      className="flex-row flex-wrap justify-center gap-1.5"
    >
      {options.availableFields.map((field) => {
        const isShown = options.shownFields.includes(field);
        return (
          <ChoiceChip
            key={field}
            label={t(`share.fields.${field}`)}
            isSelected={isShown}
            leading={<Icon icon={isShown ? Check : EyeOff} color={isShown ? 'accent' : 'muted'} size={14} />}
            onPress={() => options.toggleField(field)}
          />
        );
      })}
    </View>
  );
}
