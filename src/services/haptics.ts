export type Pulse = 'count' | 'go' | 'offRoute' | 'confirm';

export interface HapticsService {
  /** All but `confirm` are strong enough to feel in a pocket. */
  pulse(kind: Pulse): Promise<void>;
}
