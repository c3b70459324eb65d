export const WHEELED_ACTIVITIES = [
  'longboard',
  'skateboard',
  'mountainboard',
  'inlineSkates',
  'rollerSkates',
  'scooter',
  'other',
] as const;

export const MORE_ACTIVITIES = ['walk', 'hike', 'bike'] as const;

export const ACTIVITIES = [...WHEELED_ACTIVITIES, ...MORE_ACTIVITIES] as const;

export type Activity = (typeof ACTIVITIES)[number];
