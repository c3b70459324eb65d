export const SHORTEST_ROUTE_M = 100;

/** A run starts and finishes within this distance of the route's ends. */
export const END_CIRCLE_M = 20;

/** Beyond this distance the rider has left an end, and can arrive at it anew. */
export const NEAR_END_M = 40;

export const OFF_ROUTE_M = 30;
export const OFF_ROUTE_FIXES = 3;
export const BACK_ON_ROUTE_M = 20;

/** Less movement than this may be jitter. */
export const TURN_M = 10;

/** Riding this far along the route tells the direction. */
export const TELLS_DIRECTION_M = 30;

/** Riding this far along the route is more than crossing it. */
export const RIDES_ROUTE_M = 50;

/** Riders roll out after a finish, so it takes this much to call it another run. */
export const ROLL_OUT_M = 80;

export const COMPLETE_SHARE = 0.9;
export const MOST_PAUSED_GAIN_M = 50;
