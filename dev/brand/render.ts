import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { type Palette, palettes } from '../../src/constants/theme';
import { chromiumPath } from '../chromium';

interface Picture {
  side: number;
  /** The mark's share of the side. */
  share: number;
  colors: Pick<Palette, 'trail' | 'accent' | 'ink'>;
  backdrop?: string;
}

const { light, dark } = palettes;
const white = { trail: 'white', accent: 'white', ink: 'white' };
const tile = `background: linear-gradient(160deg, ${dark.accentTint}, ${dark.canvas} 75%)`;
/** Keeps the whole mark inside the circle that every Android launcher shows. */
const ADAPTIVE_SHARE = 0.47;

const PICTURES: Record<string, Picture> = {
  icon: { side: 1024, share: 0.7, colors: dark, backdrop: tile },
  favicon: { side: 96, share: 0.78, colors: dark, backdrop: `${tile}; border-radius: 22%` },
  'adaptive-foreground': { side: 1024, share: ADAPTIVE_SHARE, colors: dark },
  'adaptive-monochrome': { side: 1024, share: ADAPTIVE_SHARE, colors: white },
  'notification-icon': { side: 96, share: 0.92, colors: white },
  'mark-light': { side: 576, share: 1, colors: light },
  'mark-dark': { side: 576, share: 1, colors: dark },
};

function pageFor({ share, colors, backdrop = '' }: Picture): string {
  return `<style>
    body { margin: 0; --trail: ${colors.trail}; --accent: ${colors.accent}; --ink: ${colors.ink} }
    main { display: grid; place-items: center; height: 100vh; ${backdrop} }
    svg { width: ${share * 100}vw }
  </style><main>${readFileSync('dev/brand/mark.svg', 'utf8')}</main>`;
}

async function renderAll(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  for (const [name, picture] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: picture.side, height: picture.side } });
    await page.setContent(pageFor(picture));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderAll();
