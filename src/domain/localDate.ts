/** Returns `YYYY-MM-DD` for `date` in the device's time zone. */
export function toLocalDate(date: Date): string {
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

/** Returns noon of `localDate`, which exists on the days when daylight saving time removes midnight. */
export function parseLocalDate(localDate: string): Date {
  return new Date(`${localDate}T12:00:00`);
}

export function addDays(localDate: string, dayCount: number): string {
  const date = parseLocalDate(localDate);
  date.setDate(date.getDate() + dayCount);
  return toLocalDate(date);
}
