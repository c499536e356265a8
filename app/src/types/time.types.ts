/** A calendar date with no time zone: `2027-01-13`. */
export type LocalDate = string;

/** A time of day with no time zone: `09:45`. */
export type LocalTime = string;

/** A date and time of day with no time zone: `2027-01-13T09:45`. */
export type LocalDateTime = string;

/** An inclusive range of calendar dates. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export type PeriodUnit = 'week' | 'month' | 'year';

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;
