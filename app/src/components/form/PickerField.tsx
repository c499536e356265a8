import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { useLocale } from '@/contexts/useLocale';
import { useServices } from '@/contexts/useServices';
import type { DateTimePickerProps } from '@/types/device.types';
import type { ValidationIssue } from '@/types/validation.types';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { getFieldBoxClasses } from './fieldClasses';
import { FieldFrame } from './FieldFrame';

interface PickerFieldProps extends Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumValue' | 'onChange'> {
  label: string;
  valueText: string;
  issue?: ValidationIssue;
}

/** A field that opens the system's date and time picker. */
export function PickerField({ label, valueText, issue, ...pickerProps }: PickerFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { locale, uses24HourClock } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <FieldFrame label={label} issue={issue}>
      <Pressable
        role="button"
        aria-label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        className={getFieldBoxClasses({
          isFocused: isOpen,
          isInvalid: issue !== undefined,
          className: 'gap-2 px-3 py-2 active:opacity-60',
        })}
      >
        <Text className="flex-1">{valueText}</Text>
        <Icon icon={Clock} color="muted" />
      </Pressable>
      {isOpen && (
        <DateTimePicker
          accessibilityLabel={label}
          locale={locale}
          uses24HourClock={uses24HourClock}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </FieldFrame>
  );
}
