function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatClock(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Seconds under one minute, otherwise the nearest whole minutes. */
export function formatDuration(totalSec: number): string {
  return totalSec < 60 ? `${totalSec} s` : `${Math.round(totalSec / 60)} min`;
}

export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function pluralize(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${pluralize(count, noun)}`;
}

/** "A", "A and B", "A, B and C". */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
