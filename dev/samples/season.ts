import { subDays } from 'date-fns/subDays';

import type { Line } from '../../src/lib/geo/types';
import type { Storage } from '../../src/lib/storage';
import { COURSES } from '../simulator/courses';
import { rideAlong, type SampleRide, storeRide } from './storeRide';

const { river, loop, hill } = COURSES;
const riverRun = { title: 'River run', follows: 'river' };

const RIDES: [daysAgo: number, hour: number, line: Line, speedMps: number, ride: SampleRide][] = [
  [380, 15, loop, 3.4, { id: 'first', title: 'First time on quads', activity: 'rollerSkates' }],
  [41, 11, [...hill].reverse(), 1.3, { id: 'hike', title: 'Scouting the hill', activity: 'hike' }],
  [
    18,
    18,
    river,
    4.9,
    { id: 'river', title: 'River run', favorite: true, notes: 'Smooth until the footbridge, then cobbles.' },
  ],
  [12, 19, river.slice(0, 11), 4.6, { id: 'river-given-up', ...riverRun }],
  [9, 20, loop, 3.9, { id: 'evening', title: 'Evening roll', activity: 'skateboard' }],
  [5, 17, [...river].reverse(), 5.2, { id: 'river-backward', ...riverRun }],
  [4, 11, hill, 9, { id: 'hill', title: 'Switchbacks', notes: 'Gravel in the second hairpin.' }],
  [
    2,
    7,
    [...loop, ...loop, ...loop],
    4.4,
    { id: 'loop', title: 'Park loop', activity: 'inlineSkates', favorite: true },
  ],
  [1, 18, river, 5.6, { id: 'river-best', ...riverRun }],
];

/** A few rides that show every kind of row. */
export async function addSeason(storage: Storage, now: number): Promise<void> {
  for (const [daysAgo, hour, line, speedMps, ride] of RIDES) {
    const startTs = subDays(now, daysAgo).setHours(hour, (daysAgo * 17) % 60, 0, 0);
    const sprintAt = Math.floor(line.length / 2);
    const events = rideAlong(line.slice(0, sprintAt), { startTs, speedMps, seed: daysAgo })
      .rideAlong(line.slice(sprintAt, sprintAt + 2), speedMps * 1.6)
      .rideAlong(line.slice(sprintAt + 2))
      .stop();
    if (!(await storage.rides.find(ride.id))) await storeRide(storage, ride, events);
  }
}
