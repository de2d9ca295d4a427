import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toLocalDate, type LocalDate } from '../domain/calendar/localDate';
import { useServices } from '../services/ServicesContext';
import type { Clock } from '../services/types';

/** Calls `listener` at the start of each minute, and on foreground since timers pause without it. */
function subscribeToClock(clock: Clock, listener: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;

  function scheduleNextMinute(): void {
    const delayMs = millisecondsInMinute - (clock.getNow().getTime() % millisecondsInMinute);
    timeout = setTimeout(() => {
      scheduleNextMinute();
      listener();
    }, delayMs);
  }

  scheduleNextMinute();
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timeout);
    appStateSubscription.remove();
  };
}

function useClockValue<Value extends string | number>(selectValue: (now: Date) => Value): Value {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToClock(clock, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getNow()));
}

/** The phone's current day. It changes at midnight and after a change of time zone. */
export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}

/** The start of the current minute, for rendering. Event handlers call `clock.getNow()`. */
export function useCurrentMinute(): Date {
  const minuteIndex = useClockValue((now) => Math.floor(now.getTime() / millisecondsInMinute));
  return useMemo(() => new Date(minuteIndex * millisecondsInMinute), [minuteIndex]);
}
