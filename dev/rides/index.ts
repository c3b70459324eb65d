export { withFault } from './faults';
export { lengthOf, part, reversed, shifted, through, type Path } from './paths';
export { PLACES } from './places';
export { playRide, raceAgainst } from './play';
export { repeatRide } from './repeat';
export { figureEight, hairpins, laps, line, lollipop, loop, outAndBack, winding } from './shapes';
export { simulateRide, type RideOptions, type SimulatedRide } from './simulator';
