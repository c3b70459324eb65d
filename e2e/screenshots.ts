import { test } from './support/test';
import { TOUR, TOUR_CONTROLS } from './support/tour';

const tileHost = process.env.TILE_HOST;
const SETTLE_MS = tileHost ? 1500 : 700;

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

for (const locale of ['en', 'de']) {
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const viewport of VIEWPORTS) {
      const folder = `${locale}-${colorScheme}-${viewport.width}`;
      test.describe(folder, () => {
        const controls = { ...TOUR_CONTROLS, ...(tileHost ? { tileHost } : { tiles: false }) };
        test.use({
          locale,
          colorScheme,
          viewport,
          controls,
          deviceScaleFactor: 2,
          contextOptions: { reducedMotion: 'reduce' },
        });

        for (const [name, leg] of Object.entries(TOUR)) {
          test(name, ({ rider, page }) =>
            leg(rider, async (stop) => {
              await page.waitForTimeout(SETTLE_MS);
              await page.screenshot({ path: `screenshots/${folder}/${stop}.png`, style: '.fold { display: none }' });
            }),
          );
        }
      });
    }
  }
}
