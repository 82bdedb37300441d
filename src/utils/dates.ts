import {addDays, format, parseISO} from 'date-fns';

import {getDeviceLocale} from './locale';

const dateOptions = {day: '2-digit', month: '2-digit', year: 'numeric'} as const;
const timeOptions = {hour: '2-digit', minute: '2-digit', hour12: false} as const;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Creating a formatter is slow on Hermes, and lists format a date in every row. */
function getFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, formatter);
  return formatter;
}

/** Returns the device's calendar day of date as a business date, YYYY-MM-DD. */
export function toBusinessDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns the business date on which instant falls in timeZone. */
export function getBusinessDate(instant: Date, timeZone: string): string {
  const text = getFormatter('en-US', {...dateOptions, timeZone}).format(instant);
  const [month, day, year] = text.split('/');
  return `${year}-${month}-${day}`;
}

export function getToday(timeZone: string): string {
  return getBusinessDate(new Date(), timeZone);
}

export function shiftDate(businessDate: string, dayCount: number): string {
  return toBusinessDate(addDays(parseISO(businessDate), dayCount));
}

export function formatDate(businessDate: string): string {
  return getFormatter(getDeviceLocale().languageTag, dateOptions).format(parseISO(businessDate));
}

/** Writes an RFC 3339 instant, or milliseconds since the epoch, in the device's time zone. */
export function formatDateTime(instant: string | number): string {
  const formatter = getFormatter(getDeviceLocale().languageTag, {...dateOptions, ...timeOptions});
  return formatter.format(new Date(instant));
}

/** Writes a period, YYYY-MM, as "Marzo de 2026". */
export function formatMonth(period: string, language: string): string {
  const text = getFormatter(language, {month: 'long', year: 'numeric'}).format(parseISO(period));
  return text[0].toUpperCase() + text.slice(1);
}

/** Writes a period, YYYY-MM, as "mar 26". */
export function formatShortMonth(period: string, language: string): string {
  return getFormatter(language, {month: 'short', year: '2-digit'}).format(parseISO(period));
}
