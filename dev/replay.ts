// Feeds ride files to the code that the phone runs, and prints one line of JSON for each.
// A file is { "original"?: RideEvent[], "ride": RideEvent[] }; with an original, the ride follows it.
import { readFileSync } from 'node:fs';

import type { RideEvent } from '../src/lib/recording/types';
import { playRide } from './rides/play';

for (const file of process.argv.slice(2)) {
  const { original, ride } = JSON.parse(readFileSync(file, 'utf8')) as { original?: RideEvent[]; ride: RideEvent[] };
  const { result, cues, views } = playRide(ride, original);
  console.log(
    JSON.stringify({
      distanceM: result.distanceM,
      movingMs: result.movingMs,
      maxSpeedMps: result.maxSpeedMps,
      direction: result.run?.direction ?? null,
      routeTimeMs: result.run?.routeTimeMs ?? null,
      offRouteAlerts: cues.filter(({ cue }) => cue === 'offRoute').length,
      remainingM: views.flatMap(({ ts, follow }) =>
        follow && 'remainingM' in follow ? [[ts, follow.remainingM]] : [],
      ),
    }),
  );
}
