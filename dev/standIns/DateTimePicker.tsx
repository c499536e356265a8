import { type ReactElement, useState } from 'react';

import { getDatePart, getTimePart } from '@/lib/time/timeZone';
import type { DateTimePickerProps } from '@/types/device.types';

/** Stays open inline like the iOS picker. Enter dismisses it. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, maximumValue, accessibilityLabel, locale, onChange, onClose } = props;
  // A native picker always holds a complete value, so half-typed text is not reported to the app.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);
  const isTimeOnly = mode === 'time';

  function handleChange(text: string): void {
    // While the year is being typed, the browser pads it with leading zeros.
    const isComplete = text !== '' && (isTimeOnly || !text.startsWith('0'));
    setIncompleteText(isComplete ? null : text);
    if (isComplete) onChange(isTimeOnly ? `${getDatePart(value)}T${text}` : text);
  }

  return (
    <input
      type={isTimeOnly ? 'time' : 'datetime-local'}
      aria-label={accessibilityLabel}
      lang={locale}
      value={incompleteText ?? (isTimeOnly ? getTimePart(value) : value)}
      max={isTimeOnly ? undefined : maximumValue}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setIncompleteText(null)}
      onKeyDown={(event) => event.key === 'Enter' && onClose()}
      className="min-h-12 w-full min-w-0 rounded-2xl bg-default px-4 text-dense-base text-foreground dark:scheme-dark"
    />
  );
}
