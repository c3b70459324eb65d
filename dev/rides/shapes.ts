// Every shape begins at the place of the ride.
import { lengthOf, reversed, shifted, through, type Path } from './paths';

const TURN = 2 * Math.PI;

function curve(lengthM: number, at: (share: number) => [x: number, y: number]): Path {
  const corners = Math.max(48, Math.ceil(lengthM / 10));
  const path = Array.from({ length: corners + 1 }, (_, corner) => at(corner / corners)).map(([x, y]) => ({ x, y }));
  const scale = lengthM / lengthOf(path);
  return path.map(({ x, y }) => ({ x: x * scale, y: y * scale }));
}

/** Straight to the east. */
export function line(lengthM: number): Path {
  return through([0, 0], [lengthM, 0]);
}

/** To the east, with a bend every 300 m or so. */
export function winding(lengthM: number): Path {
  return curve(lengthM, (share) => [share * lengthM, 60 * Math.sin((TURN * share * lengthM) / 600)]);
}

/** An oval, counterclockwise. */
export function loop(lengthM: number): Path {
  return curve(lengthM, (share) => [1.4 * Math.sin(TURN * share), 1 - Math.cos(TURN * share)]);
}

export function laps(lapM: number, count: number): Path {
  const lap = loop(lapM);
  return Array.from({ length: count }, () => lap).flat();
}

/** Both legs share one path; the length is that of both. */
export function outAndBack(lengthM: number): Path {
  const out = winding(lengthM / 2);
  return [...out, ...reversed(out)];
}

export function figureEight(lengthM: number): Path {
  return curve(lengthM, (share) => [1 - Math.cos(TURN * share), Math.sin(2 * TURN * share) / 2]);
}

/** North along a stem, round a loop, and back down the stem. */
export function lollipop(stemM: number, loopM: number): Path {
  const stem = through([0, 0], [0, stemM]);
  return [...stem, ...shifted(loop(loopM), 0, stemM), ...reversed(stem)];
}

export function hairpins(legM: number, legs: number, apartM = 25): Path {
  return Array.from({ length: legs }, (_, leg) => {
    const eastward = shifted(line(legM), 0, leg * apartM);
    return leg % 2 === 0 ? eastward : reversed(eastward);
  }).flat();
}
