import { daysInYear, millisecondsInDay } from 'date-fns/constants';

import { ACTIVITIES } from '../../src/constants/activities';
import type { RideEvent } from '../../src/lib/recording/types';
import type { Storage } from '../../src/lib/storage';
import { simulateRide, winding } from '../rides';
import { COURSES } from '../simulator/courses';
import { rideAlong, storeRide } from './storeRide';

const RIDES_A_YEAR = 500;
const ONE_RUN_IN = 25;
const TIMES = ['Morning', 'Lunch', 'Evening', 'Sunday', 'Night'];
const SPOTS = ['harbor', 'park', 'Brücke', 'canal', 'hill', 'old town', 'Seestraße'];

// One fix in ten, so that thousands of rides fit a browser's storage.
const OUTINGS = Object.values(COURSES).map((line) =>
  rideAlong(line, { startTs: 0 })
    .stop()
    .filter((event, index, all) => 'press' in event || index % 10 === 1 || index === all.length - 2),
);

function outing(course: number, startTs: number, slowdown: number): RideEvent[] {
  return OUTINGS[course % OUTINGS.length]!.map((event) => ({
    ...event,
    ts: Math.round(startTs + event.ts * slowdown),
  }));
}

/** 500 rides a year. Every 25th is a run of the first, which makes 200 in ten years. */
export async function addYears(storage: Storage, now: number, years: number): Promise<void> {
  const count = years * RIDES_A_YEAR;
  for (let index = 0; index < count; index++) {
    const onRoute = index % ONE_RUN_IN === 0;
    const ride = {
      id: `year-ride-${index}`,
      title: onRoute ? 'Commute' : `${TIMES[index % TIMES.length]} ${SPOTS[index % SPOTS.length]}`,
      activity: ACTIVITIES[index % ACTIVITIES.length],
      follows: onRoute && index > 0 ? 'year-ride-0' : undefined,
      notes: index % 3 === 0 ? `Headwind as far as the ${SPOTS[index % 6]}, then smooth asphalt all the way.` : '',
      favorite: index % 37 === 0,
    };
    const startTs = now - ((count - index) * daysInYear * millisecondsInDay) / RIDES_A_YEAR;
    await storeRide(storage, ride, outing(onRoute ? 0 : index, startTs, 0.8 + (index % 41) / 100));
  }
}

export async function addDecade(storage: Storage, now: number): Promise<void> {
  await addYears(storage, now, 10);
  const sixHours = simulateRide({ startTs: now - millisecondsInDay / 2 }).ride(winding(108_000));
  await storeRide(storage, { id: 'six-hours', title: 'Six hours' }, sixHours.stop());
}
