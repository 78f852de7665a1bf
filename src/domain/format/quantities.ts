import { MINUTES_PER_HOUR, padTwoDigits } from '../dates/timeOfDay';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatActivityCount(count: number): string {
  return formatCount(count, 'activity', 'activities');
}

/** "45 min", "2h" or "1h 15m". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** "30 min" or "2 × 30 min". */
export function formatSessionLength(session: { blockMinutes: number; blocksPerSession: number }): string {
  const blockLength = `${session.blockMinutes} min`;
  return session.blocksPerSession === 1 ? blockLength : `${session.blocksPerSession} × ${blockLength}`;
}

/** "18:36" or "1:18:36". */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = `${padTwoDigits(Math.floor(totalSeconds / 60) % 60)}:${padTwoDigits(totalSeconds % 60)}`;
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
}

export function formatPercent(fraction: number): string {
  return fraction > 0 && fraction < 0.005 ? '<1%' : `${Math.round(fraction * 100)}%`;
}

/** Joins the non-empty parts of a detail line. */
export function joinDetails(parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
