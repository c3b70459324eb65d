import { METRES_PER_DEGREE } from '../../src/lib/geo/distance';
import type { RideEvent } from '../../src/lib/recording/types';
import type { Fix } from '../../src/services/location';

type Fault = Partial<Fix> & { northM?: number };

/** The same ride, with something wrong in the fixes taken at these seconds after the start. */
export function withFault(
  events: readonly RideEvent[],
  seconds: number[],
  { northM = 0, ...fields }: Fault,
): RideEvent[] {
  const startTs = events[0]?.ts ?? 0;
  return events.map((event) =>
    'press' in event || !seconds.includes((event.ts - startTs) / 1000)
      ? event
      : { ...event, lat: event.lat + northM / METRES_PER_DEGREE, ...fields },
  );
}
