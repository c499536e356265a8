import { millisecondsInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { PickerField } from '@/components/form/PickerField';
import { useSystemSettings, useToday } from '@/contexts/useSystem';
import { useFormatter } from '@/hooks/useFormatter';
import { type RecordTime, toRecordTime } from '@/lib/records/records';
import { shiftDate } from '@/lib/time/dates';
import { getConsumedDateTime, getDatePart, getTimePart, toInstantMs } from '@/lib/time/timeZone';
import type { LocalDateTime } from '@/types/time.types';
import type { ValidationIssue } from '@/types/validation.types';

interface TimeFieldProps {
  consumedAt: string;
  issue: ValidationIssue | undefined;
  onChange: (time: RecordTime) => void;
}

/** The date and time picker, with quick choices for a forgotten cup. */
export function TimeField({ consumedAt, issue, onChange }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatter();
  const { timeZone } = useSystemSettings();
  const today = useToday();
  const dateTime = getConsumedDateTime(consumedAt, timeZone);
  const time = getTimePart(dateTime);

  function selectInstant(instantMs: number): void {
    onChange(toRecordTime(instantMs, timeZone));
  }

  function selectDateTime(selectedDateTime: LocalDateTime): void {
    // Confirming the picker unchanged is not an edit, and must not move the record to the device's zone.
    if (selectedDateTime !== dateTime) selectInstant(toInstantMs(selectedDateTime, timeZone));
  }

  return (
    <View className="gap-2">
      <PickerField
        mode="datetime"
        label={t('record.dateTime')}
        value={dateTime}
        valueText={t('record.dateTimeValue', {
          date: formatRelativeDay(getDatePart(dateTime)),
          time: formatTime(time),
        })}
        maximumValue={`${shiftDate(today, 1)}T23:59`}
        issue={issue}
        onChange={selectDateTime}
      />
      <View className="flex-row flex-wrap gap-2">
        <ChoiceChip label={t('record.now')} onPress={() => selectInstant(Date.now())} />
        <ChoiceChip
          label={t('record.hourAgo')}
          onPress={() => selectInstant(Date.now() - millisecondsInHour)}
        />
        <ChoiceChip
          label={t('common.yesterday')}
          onPress={() => selectDateTime(`${shiftDate(today, -1)}T${time}`)}
        />
      </View>
    </View>
  );
}
