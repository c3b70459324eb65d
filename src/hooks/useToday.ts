import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useState } from 'react';

import { dayOf } from '../lib/calendar';
import { useRuntime } from './useRuntime';

/** The local day. It turns at midnight, also for an app that slept through it. */
export function useToday(): string {
  const { clock, system } = useRuntime().services;
  const [today, setToday] = useState(() => dayOf(clock.now()));

  useEffect(() => {
    let cancel: (() => void) | undefined;
    const refresh = (): void => {
      const now = clock.now();
      setToday(dayOf(now));
      cancel?.();
      cancel = clock.after(endOfDay(now).getTime() + 1 - now, refresh);
    };
    refresh();
    const unsubscribe = system.onForeground(refresh);
    return () => {
      cancel?.();
      unsubscribe();
    };
  }, [clock, system]);

  return today;
}
