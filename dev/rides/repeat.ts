import type { FollowCue, FollowView, RunResult } from '../../src/lib/following/types';
import type { Path } from './paths';
import { playRide } from './play';
import { simulateRide, type RideOptions, type SimulatedRide } from './simulator';

interface Repeat extends Partial<RunResult> {
  cues: FollowCue[];
  said: FollowCue['cue'][];
  /** What the screen showed after each fix, and the stages that it went through. */
  shown: FollowView[];
  stages: FollowView['stage'][];
}

/** Records an original, which may be a plain ride along a path, then follows it as `script` says. */
export function repeatRide(
  original: Path | SimulatedRide,
  script: (rider: SimulatedRide) => SimulatedRide,
  options: RideOptions = {},
): Repeat {
  const recorded = 'stop' in original ? original : simulateRide(options).ride(original);
  const repeat = script(simulateRide({ ...options, seed: (options.seed ?? 1) + 1 }));
  const { result, cues, views } = playRide(repeat.stop(), recorded.events());
  const shown = views.flatMap(({ follow }) => follow ?? []);
  const stages = shown.map(({ stage }) => stage).filter((stage, index) => stage !== shown[index - 1]?.stage);
  return { ...result.run, cues, said: cues.map(({ cue }) => cue), shown, stages };
}
