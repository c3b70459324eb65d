import { test as base, expect } from '@playwright/test';

import type { Controls } from '../../dev/simulator/controls';
import { Rider } from './rider';

const WORLD = { type: 'Polygon', coordinates: [[[0, 0], [40, 0], [0, 80], [0, 0]]] }; // prettier-ignore

const LOCAL_STYLE = {
  version: 8,
  sources: { land: { type: 'geojson', data: WORLD } },
  layers: [{ id: 'published-land', type: 'fill', source: 'land', paint: { 'fill-color': '#8884' } }],
};

// Time stands still until a test moves it, and the rider does exactly 10 m a second.
const EXACT: Partial<Controls> = { timeLapse: 0, natural: false, paceKmh: 36, course: 'straight', approachM: 85 };

export const test = base.extend<{ controls: Partial<Controls>; rider: Rider }>({
  controls: [{}, { option: true }],

  async rider({ page, context, controls, locale, baseURL }, provide) {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(String(error.stack)));
    await context.route(
      ({ hostname }) => hostname !== '127.0.0.1',
      (route) => {
        complaints.push(`Asked for ${route.request().url()}`);
        return route.abort();
      },
    );
    await context.route(`${baseURL}/tiles/**`, (route) => route.fulfill({ json: LOCAL_STYLE }));
    await context.addInitScript((initial) => (localStorage['simulator.controls'] ??= JSON.stringify(initial)), {
      ...EXACT,
      tileHost: `${baseURL}/tiles`,
      ...controls,
    });
    await page.goto('/');
    await provide(new Rider(page, locale?.startsWith('de') ? 'de' : 'en'));
    expect(complaints).toEqual([]);
  },
});

export { expect };
