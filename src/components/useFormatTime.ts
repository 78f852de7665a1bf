import { formatTime } from '../domain/format/dates';
import { useAppState } from '../store/StoreProvider';

/** Formats with the phone's 12- or 24-hour setting. */
export function useFormatTime(): (minuteOfDay: number) => string {
  const is24HourClock = useAppState((state) => state.is24HourClock);
  return (minuteOfDay) => formatTime(minuteOfDay, is24HourClock);
}
