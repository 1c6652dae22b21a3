export const DAY_MS = 86_400_000;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** The local calendar date as YYYY-MM-DD. Locale formatting would give a Buddhist year in Thai. */
export function formatLocalDate(instant: number): string {
  const date = new Date(instant);
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

/** Local midnight at the start of the day that is `dayOffset` days after `instant`. */
export function getStartOfDay(instant: number, dayOffset = 0): number {
  const date = new Date(instant);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

export function countCalendarDays(from: number, to: number): number {
  return Math.round((getStartOfDay(to) - getStartOfDay(from)) / DAY_MS);
}

/** The start of each day, Monday to Sunday, of the week that holds `instant`. */
export function listWeekDays(instant: number): number[] {
  const daysSinceMonday = (new Date(instant).getDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => getStartOfDay(instant, index - daysSinceMonday));
}

export function parseTimeOfDay(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function formatTimeOfDay(date: Date): string {
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

export function createDateAtTime(time: string): Date {
  const { hour, minute } = parseTimeOfDay(time);
  const date = new Date();
  date.setHours(hour, minute, 0, 0);
  return date;
}

export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${padNumber(seconds % 60)}`;
}
