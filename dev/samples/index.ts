import { addSeason } from './season';
import { addDecade } from './years';

export const SAMPLE_SETS = { season: addSeason, decade: addDecade };

export type SampleSet = keyof typeof SAMPLE_SETS;
