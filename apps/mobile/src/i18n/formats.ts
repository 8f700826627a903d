import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@waxwing/shared/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { compact, memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const DAYS_A_WEEK = 7;

const UNITS = [
  ['weeks', DAYS_A_WEEK * DAY_MS],
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
] as const;

/** Building a formatter takes milliseconds on a phone, too long to repeat for each row. */
const formattersFor = memoize((locale: string) => {
  const date = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options);
  const { hour12 } = date({ hour: 'numeric' }).resolvedOptions();
  return {
    number: new Intl.NumberFormat(locale),
    time: date({ hour: hour12 ? 'numeric' : '2-digit', minute: '2-digit' }),
    weekday: { short: date({ weekday: 'short' }), long: date({ weekday: 'long' }) },
    dayOfYear: {
      short: date({ day: 'numeric', month: 'short' }),
      long: date({ day: 'numeric', month: 'long' }),
    },
    date: date({ day: 'numeric', month: 'short', year: 'numeric' }),
  };
});

export function createFormats(t: TFunction, locale: string) {
  const formatters = formattersFor(locale);
  const time = (at: number) => formatters.time.format(at);

  const date = (at: number, now: number, length: 'short' | 'long') =>
    (isSameYear(now, at) ? formatters.dayOfYear[length] : formatters.date).format(at);

  function day(at: number, now: number, length: 'short' | 'long' = 'long'): string {
    const daysAgo = differenceInCalendarDays(now, at);
    if (daysAgo === 0) return t('common.today');
    if (daysAgo === 1) return t('common.yesterday');
    if (daysAgo > 1 && daysAgo < DAYS_A_WEEK) return formatters.weekday[length].format(at);
    return date(at, now, length);
  }

  return {
    number: (value: number) => formatters.number.format(value),
    time,
    day,
    fullDate: (at: number) => formatters.date.format(at),
    /** The shortest way to say when: the time if it was today, otherwise the day. */
    moment: (at: number, now: number) =>
      differenceInCalendarDays(now, at) === 0 ? time(at) : day(at, now, 'short'),
    /** When something ends: the time, with the date unless it is today. */
    deadline: (at: number, now: number): string =>
      differenceInCalendarDays(now, at) === 0
        ? time(at)
        : t('common.timeOnDate', { time: time(at), date: date(at, now, 'short') }),
    /** Short facts in one line. Each keeps its own direction. */
    facts: (...facts: (string | false | null | undefined)[]) =>
      compact(facts).reduce(
        (first, next): string => (first ? t('common.facts', { first, next }) : next),
        '',
      ),
    /** In its largest whole unit. */
    duration: (durationMs: number): string => {
      const [unit, unitMs] =
        UNITS.find(([, ms]) => durationMs % ms === 0) ?? (['seconds', SECOND_MS] as const);
      return t(`common.durations.${unit}`, { count: Math.ceil(durationMs / unitMs) });
    },
  };
}

export function useFormats() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormats(t, i18n.language), [t, i18n.language]);
}
