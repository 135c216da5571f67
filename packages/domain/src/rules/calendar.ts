export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Day 0 is Sunday. */
export const DAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
] as const;

export function shortDayName(day: number): string {
  return DAY_NAMES[day]?.slice(0, 3) ?? "";
}

export function shortMonthName(month: number): string {
  return "JanFebMarAprMayJunJulAugSepOctNovDec".slice(3 * month, 3 * month + 3);
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** The hour of the 24-hour clock for "am" or "pm" (only the first letter counts), or null. */
export function hourOfDay(hour: number, half: string): number | null {
  if (hour < 1 || hour > 12) return null;
  return (hour % 12) + (/^p/i.test(half) ? 12 : 0);
}
