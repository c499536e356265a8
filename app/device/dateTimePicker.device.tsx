import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

import { toInstantMs, toLocalDateTime } from '@/lib/time/timeZone';
import type { DateTimePickerProps } from '@/types/device.types';

import { readSystemSettings } from './systemSettings.device';

interface ZonedProps {
  timeZoneName: string;
  value: Date;
  maximumDate: Date | undefined;
}

/**
 * The native pickers exchange instants, and the engine's own zone can be stale, so both sides convert with an
 * explicit zone. Dates use the system's zone, because the picker marks "Today" in it. A time alone uses UTC,
 * where no clock change skips an hour.
 */
function getZonedProps({ mode, value, maximumValue }: DateTimePickerProps): ZonedProps {
  const timeZoneName = mode === 'time' ? 'UTC' : readSystemSettings().timeZone;
  return {
    timeZoneName,
    value: new Date(toInstantMs(value, timeZoneName)),
    maximumDate: maximumValue === undefined ? undefined : new Date(toInstantMs(maximumValue, timeZoneName)),
  };
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  const { mode, locale, uses24HourClock, accessibilityLabel, onChange } = props;
  const zonedProps = getZonedProps(props);
  return (
    <View className="items-center">
      <NativeDateTimePicker
        {...zonedProps}
        mode={mode}
        display="spinner"
        // UIDatePicker takes its hour cycle from the locale identifier.
        locale={`${locale}@hours=${uses24HourClock ? 'h23' : 'h12'}`}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, date) => onChange(toLocalDateTime(date.getTime(), zonedProps.timeZoneName))}
      />
    </View>
  );
}

/** Android's time dialog has no maximum, so `maximumValue` limits the date only. */
function DialogPicker(props: DateTimePickerProps): null {
  const closePicker = useEffectEvent(() => props.onClose());

  const confirmSelection = useEffectEvent((date: Date, timeZone: string) => {
    props.onChange(toLocalDateTime(date.getTime(), timeZone));
    props.onClose();
  });

  const openDialogs = useEffectEvent(() => {
    const dialogProps = {
      ...getZonedProps(props),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
    };

    function openTimeDialog(value: Date): void {
      DateTimePickerAndroid.open({
        ...dialogProps,
        mode: 'time',
        value,
        is24Hour: props.uses24HourClock,
        onValueChange: (_event, date) => confirmSelection(date, dialogProps.timeZoneName),
      });
    }

    if (props.mode === 'time') {
      openTimeDialog(dialogProps.value);
    } else {
      DateTimePickerAndroid.open({
        ...dialogProps,
        mode: 'date',
        onValueChange: (_event, date) => openTimeDialog(date),
      });
    }
  });

  useEffect(() => {
    openDialogs();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;
