export interface NumberFormats {
  /** Kilometres with two decimals, for one ride. */
  km(metres: number): string;
  /** Kilometres with one decimal, for sums. */
  totalKm(metres: number): string;
  kmh(mps: number): string;
  wholeKmh(mps: number): string;
  /** Rounds down, so that a share just short of a threshold never shows as reaching it. */
  percent(share: number): string;
  /** Metres when near, kilometres when far. */
  range(metres: number): { value: string; unit: 'm' | 'km' };
}

const KMH_PER_MPS = 3.6;

export function createNumberFormats(locale: string): NumberFormats {
  const withDecimals = (digits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, { minimumFractionDigits: digits, maximumFractionDigits: digits });
  const [whole, tenths, hundredths] = [withDecimals(0), withDecimals(1), withDecimals(2)];
  const percentage = new Intl.NumberFormat(locale, { style: 'percent' });
  return {
    km: (metres) => hundredths.format(metres / 1000),
    totalKm: (metres) => tenths.format(metres / 1000),
    kmh: (mps) => tenths.format(mps * KMH_PER_MPS),
    wholeKmh: (mps) => whole.format(mps * KMH_PER_MPS),
    percent: (share) => percentage.format(Math.floor(share * 100) / 100),
    range: (metres) =>
      Math.round(metres) < 1000
        ? { value: whole.format(metres), unit: 'm' }
        : { value: tenths.format(metres / 1000), unit: 'km' },
  };
}
