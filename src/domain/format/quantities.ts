/** "1 dish", "3 dishes". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "45 min", "1 hr", "1 hr 5 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} hr` : `${hours} hr ${minutes} min`;
}

/** "45 sec", "1 min 30 sec", "20 min". */
export function formatSeconds(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (seconds === 0) {
    return formatMinutes(minutes);
  }
  return minutes === 0
    ? `${seconds} sec`
    : `${formatMinutes(minutes)} ${seconds} sec`;
}

/** "6:40", "1:05:00". Rounds up, so that 0:00 appears only at expiry. */
export function formatCountdown(remainingSec: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const seconds = padNumber(totalSeconds % 60);
  return hours === 0
    ? `${minutes}:${seconds}`
    : `${hours}:${padNumber(minutes)}:${seconds}`;
}

/** "A", "A and B", "A, B and C". */
export function formatList(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
