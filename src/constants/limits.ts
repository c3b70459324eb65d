/** The most characters that a rider can type into each field. */
export const TEXT_LIMITS = { title: 80, notes: 2000, displayName: 40, search: 80 } as const;
