import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';
import { formatInTimeZone, getTimezoneOffset } from 'date-fns-tz';

import { formatCount } from './plural';

/** An ISO 8601 timestamp, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

/** A `YYYY-MM-DD` date without a time zone. */
export type CalendarDate = string;

const MINUTE_MS = 60_000;
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/**
 * Returns a Date whose UTC fields are the wall-clock time in `timeZone`. Only the offset is taken
 * from `formatInTimeZone`: its other fields are an hour off during the device zone's DST gap.
 */
function getWallClock(instant: Instant, timeZone: string): Date {
  const date = new Date(instant);
  return new Date(date.getTime() + getTimezoneOffset(formatInTimeZone(date, timeZone, 'xxx')));
}

export function getCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  return getWallClock(instant, timeZone).toISOString().slice(0, 10);
}

/** Noon of `date` in the device's zone, which is the value that a native date picker needs. */
export function toLocalNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

/** Reads the device-local fields of `date`, such as a date picker's result. */
export function fromLocalDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromLocalDate(addDays(toLocalNoon(date), dayCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalNoon(end), toLocalNoon(start));
}

/** Calendar days in `timeZone`: 0 for today, 1 for yesterday. */
export function countDaysAgo(instant: Instant, timeZone: string, now: Instant): number {
  return countDaysBetween(getCalendarDate(instant, timeZone), getCalendarDate(now, timeZone));
}

/** "Jan 8", or "Jan 8, 2026" in another year than that of `today`. */
export function formatCalendarDate(date: CalendarDate, today: CalendarDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return format(toLocalNoon(date), isCurrentYear ? 'MMM d' : 'MMM d, yyyy');
}

/** "Today", "Yesterday", "Tomorrow" or "Jan 4". */
export function formatRelativeCalendarDate(date: CalendarDate, today: CalendarDate): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatCalendarDate(date, today);
}

/** "8:05 AM". */
export function formatTime(instant: Instant, timeZone: string): string {
  const wallClock = getWallClock(instant, timeZone);
  const hours = wallClock.getUTCHours();
  const minutes = String(wallClock.getUTCMinutes()).padStart(2, '0');
  return `${hours % 12 || 12}:${minutes} ${hours < 12 ? 'AM' : 'PM'}`;
}

/** "Jan 8", or "Jan 8, 2026" in another year than that of `now`. */
export function formatDate(instant: Instant, timeZone: string, now: Instant): string {
  return formatCalendarDate(getCalendarDate(instant, timeZone), getCalendarDate(now, timeZone));
}

/** "Jan 8, 2027". */
export function formatFullDate(instant: Instant, timeZone: string): string {
  return format(toLocalNoon(getCalendarDate(instant, timeZone)), 'MMM d, yyyy');
}

/** "Today", "Yesterday" or "Jan 4". */
export function formatRelativeDay(instant: Instant, timeZone: string, now: Instant): string {
  const today = getCalendarDate(now, timeZone);
  return formatRelativeCalendarDate(getCalendarDate(instant, timeZone), today);
}

/** "8:05 AM" today, otherwise "Jan 4, 8:05 AM". */
export function formatTimestamp(instant: Instant, timeZone: string, now: Instant): string {
  const time = formatTime(instant, timeZone);
  const isToday = countDaysAgo(instant, timeZone, now) === 0;
  return isToday ? time : `${formatDate(instant, timeZone, now)}, ${time}`;
}

/** "8:05 – 8:47 AM", "11:40 AM – 12:10 PM" or "4:10 PM – Jan 9, 8:05 AM". */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  const startTime = formatTime(start, timeZone);
  const endTime = formatTimestamp(end, timeZone, start);
  const isSamePeriod =
    countDaysAgo(start, timeZone, end) === 0 && startTime.slice(-2) === endTime.slice(-2);
  return `${isSamePeriod ? startTime.slice(0, -3) : startTime} – ${endTime}`;
}

/** Avoids `formatToParts`, where Hermes on iOS splits a zone name into several parts. */
function getZoneName(instant: Instant, timeZone: string, timeZoneName: 'short' | 'long'): string {
  const formatter = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName });
  return formatter.format(new Date(instant)).replace(/^[\d/]+,?\s*/, '');
}

/** "CST". */
export function formatZoneAbbreviation(instant: Instant, timeZone: string): string {
  return getZoneName(instant, timeZone, 'short');
}

/** "Central Time". */
export function formatZoneName(instant: Instant, timeZone: string): string {
  return getZoneName(instant, timeZone, 'long').replace(/ (Standard|Daylight) Time$/, ' Time');
}

/** "under a minute", "42 minutes", "1 hour 5 minutes" or "2 days". */
export function formatDuration(start: Instant, end: Instant): string {
  const minuteCount = Math.floor((new Date(end).getTime() - new Date(start).getTime()) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'under a minute';
  if (hourCount < 1) return formatCount(minuteCount, 'minute');
  if (hourCount >= 24) return formatCount(Math.floor(hourCount / 24), 'day');
  if (minuteCount % 60 === 0) return formatCount(hourCount, 'hour');
  return `${formatCount(hourCount, 'hour')} ${formatCount(minuteCount % 60, 'minute')}`;
}
