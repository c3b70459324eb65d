export const WORST_ACCURACY_M = 30;

export const SPEED_LIMIT_MPS = 120 / 3.6;

/** A longer time without a fix is a loss of signal. */
export const SIGNAL_GAP_MS = 5000;
