import type { LatLon } from './location';

export interface SystemService {
  /** The rider's preferred languages as two-letter codes, best first. */
  languageCodes(): string[];
  newId(): string;
  isInBackground(): boolean;
  /** Returns a way to unsubscribe. */
  onForeground(listener: () => void): () => void;
  /** Rejects when no app takes the destination. */
  navigateTo(destination: LatLon): Promise<void>;
}
