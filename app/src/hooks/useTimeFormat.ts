import { formatClockTime, formatTime } from '../format/dates';
import { useServices } from '../services/ServicesContext';

type TimeFormat = {
  formatTime: (date: Date) => string;
  formatClockTime: (clockTime: string) => string;
};

/** Time formatters that follow the phone's 12- or 24-hour setting. */
export function useTimeFormat(): TimeFormat {
  const { uses24HourClock } = useServices().system.getRegionalSettings();

  return {
    formatTime: (date) => formatTime(date, uses24HourClock),
    formatClockTime: (clockTime) => formatClockTime(clockTime, uses24HourClock),
  };
}
