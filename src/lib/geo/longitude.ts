/** The same meridian, written within 180° of `nearLon`, so that the date line is no edge. */
export function unwrapLon(lon: number, nearLon: number): number {
  const apart = nearLon - lon;
  return apart > 180 || apart < -180 ? lon + 360 * Math.round(apart / 360) : lon;
}
