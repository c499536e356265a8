import { ListGroup } from 'heroui-native/list-group';
import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

import { Icon } from '../Icon';
import { RowLabel } from './RowLabel';
import { RowGroup } from './SettingsGroup';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ label, description, isSelected, onPress }: OptionRowProps): ReactNode {
  const isSingleColumn = useIsSingleColumn();
  return (
    <ListGroup.Item
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={cn('min-h-13 py-3 active:bg-surface-secondary', isSingleColumn && 'gap-0 pr-2')}
    >
      <RowLabel label={label} description={description} />
      <View className="w-5">{isSelected && <Icon icon={Check} color="accent" strokeWidth={2.5} />}</View>
    </ListGroup.Item>
  );
}

export interface OptionListProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A card of radio rows. */
export function OptionList<Value>({ label, options, value, onChange }: OptionListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
