import { Tabs } from 'heroui-native/tabs';
import type { ReactNode } from 'react';

import { DenseText } from './Text';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Tabs value={value} onValueChange={(selectedValue) => onChange(selectedValue as Value)}>
      <Tabs.List className="gap-0 self-stretch">
        <Tabs.Indicator className="shadow-none" />
        {options.map((option) => (
          <Tabs.Trigger
            key={option.value}
            value={option.value}
            className="min-h-11 flex-1 px-1 active:opacity-60"
          >
            <DenseText
              size="sm"
              tone={option.value === value ? 'foreground' : 'muted'}
              className="text-center font-semibold"
            >
              {option.label}
            </DenseText>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
    </Tabs>
  );
}
