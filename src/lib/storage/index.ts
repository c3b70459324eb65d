import type { DatabaseService } from '../../services/database';
import { createDatabase } from './database';
import { createHistory, type History } from './history';
import { createJournal } from './journal';
import { createSavedRides, type SavedRides } from './savedRides';
import type { RideJournal } from './types';

export interface Storage {
  journal: RideJournal;
  rides: SavedRides;
  history: History;
}

export function createStorage(service: DatabaseService): Storage {
  const database = createDatabase(service);
  return { journal: createJournal(database), rides: createSavedRides(database), history: createHistory(database) };
}
