import { type ColorRole, palettes } from './theme';

const TONES = ['accent', 'route', 'best', 'warning', 'danger'] as const;

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  function contrast(a: ColorRole, b: ColorRole) {
    const ratio = (luminance(colors[a]) + 0.05) / (luminance(colors[b]) + 0.05);
    return Math.max(ratio, 1 / ratio);
  }

  it.each(['ink', 'softInk', ...TONES] as const)('sets %s text off every ground by 4.5', (ink) => {
    for (const ground of ['canvas', 'card', 'raised', 'map'] as const)
      expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TONES)('keeps 4.5 on badges and filled buttons of %s', (tone) => {
    expect(Math.min(contrast(tone, `${tone}Tint`), contrast('onAccent', tone))).toBeGreaterThanOrEqual(4.5);
  });

  it('sets the trail off the map by 3', () => {
    expect(contrast('trail', 'map')).toBeGreaterThanOrEqual(3);
  });
});
