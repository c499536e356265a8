import Slider from '@react-native-community/slider';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';

import { useLocale } from '@/contexts/useLocale';
import { parseDecimal, toDecimalText } from '@/lib/amounts/decimal';
import { roundToTenth } from '@/lib/amounts/rounding';
import { clampNumber } from '@/lib/layout/geometry';

import { NumberField, type TextFieldProps } from './TextField';

/** The span of common values. The field accepts values outside it. */
export interface SliderRange {
  min: number;
  max: number;
  step: number;
}

/** A number field with a slider that types into it. */
export function SliderField({ range, ...fieldProps }: TextFieldProps & { range: SliderRange }): ReactNode {
  const { t } = useTranslation();
  const { inputFormat } = useLocale();
  const [accentColor, trackColor] = useThemeColor(['accent', 'border']);
  const isSlidingRef = useRef(false);

  const parsed = parseDecimal(fieldProps.value, inputFormat);
  const sliderValue = parsed.ok ? clampNumber(parsed.value, range.min, range.max) : range.min;

  function writeValue(value: number): void {
    fieldProps.onChangeText(toDecimalText(roundToTenth(value), inputFormat));
  }

  function handleSlidingStart(): void {
    isSlidingRef.current = true;
  }

  /** Only a drag writes to the field, so a typed value is never snapped to the slider's steps. */
  function handleValueChange(value: number): void {
    if (isSlidingRef.current) writeValue(value);
  }

  function handleSlidingComplete(value: number): void {
    isSlidingRef.current = false;
    writeValue(value);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const delta = nativeEvent.actionName === 'increment' ? range.step : -range.step;
    writeValue(clampNumber(sliderValue + delta, range.min, range.max));
  }

  return (
    <View>
      <NumberField {...fieldProps} />
      {/* The native slider ignores `aria-*` props and does not report a screen reader's step as a drag. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('common.slider', { label: fieldProps.label })}
        // The native accessibility value holds integers only.
        aria-valuemin={Math.round(range.min)}
        aria-valuemax={Math.round(range.max)}
        aria-valuenow={Math.round(sliderValue)}
        aria-valuetext={t('units.amount', { value: fieldProps.value, unit: fieldProps.unit })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        className="mx-1 -mb-2"
      >
        <View aria-hidden>
          <Slider
            minimumValue={range.min}
            maximumValue={range.max}
            step={range.step}
            value={sliderValue}
            onSlidingStart={handleSlidingStart}
            onValueChange={handleValueChange}
            onSlidingComplete={handleSlidingComplete}
            minimumTrackTintColor={accentColor}
            maximumTrackTintColor={trackColor}
            thumbTintColor={accentColor}
            tapToSeek
            style={{ height: 44 }}
          />
        </View>
      </View>
    </View>
  );
}
