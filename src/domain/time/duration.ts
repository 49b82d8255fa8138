export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${padToTwoDigits(totalSeconds % 60)}`;
}

/** Rounds up, so that a countdown reads 0 only at zero. */
export function getCountdownSeconds(remainingMs: number): number {
  return Math.ceil(remainingMs / SECOND_MS);
}

/** Formats remaining time as m:ss, rounded up. Minutes can exceed 59, as on a scoreboard. */
export function formatCountdown(remainingMs: number): string {
  return formatMinutesAndSeconds(getCountdownSeconds(remainingMs));
}

/** Formats elapsed time as m:ss or h:mm:ss, rounded down. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = formatMinutesAndSeconds(totalSeconds % 3600);
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds.padStart(5, '0')}`;
}
