import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/test';
import { misfitsAt } from './support/textFit';
import { TOUR, TOUR_CONTROLS } from './support/tour';

test.use({ controls: TOUR_CONTROLS, contextOptions: { reducedMotion: 'reduce' } });

const PHONES = {
  'in English at 200% text': {
    fontScale: 2,
    locale: 'en',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
  },
  'in German at 320 pt': { fontScale: 1, locale: 'de', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
} as const;

for (const [title, { fontScale, ...phone }] of Object.entries(PHONES)) {
  test.describe(title, () => {
    test.use(phone);

    for (const [name, leg] of Object.entries(TOUR)) {
      test(`${name}: all text fits, and axe finds nothing serious`, ({ rider, page }) =>
        leg(rider, async (stop) => {
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude('aside').analyze();
          const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
          expect
            .soft(
              serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
              stop,
            )
            .toEqual([]);
          expect.soft(await misfitsAt(page, fontScale), stop).toEqual([]);
        }));
    }
  });
}
