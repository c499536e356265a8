import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import type { PresetMove } from '@/lib/presets/presetOrder';

interface MoveButtonsProps {
  name: string;
  index: number;
  presetCount: number;
  onMove: (move: PresetMove) => void;
}

export function MoveButtons({ name, index, presetCount, onMove }: MoveButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1 py-1.5 pr-1">
      <IconButton
        icon={ArrowUp}
        label={t('presets.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove({ fromIndex: index, toIndex: index - 1 })}
      />
      <IconButton
        icon={ArrowDown}
        label={t('presets.moveDown', { name })}
        isDisabled={index === presetCount - 1}
        onPress={() => onMove({ fromIndex: index, toIndex: index + 1 })}
      />
    </View>
  );
}
