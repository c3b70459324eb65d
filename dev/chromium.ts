import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser that tests, benchmarks and screenshots drive: `CHROMIUM_PATH`, else the one on PATH. */
export function chromiumPath(): string {
  const path = process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.');
  return path;
}
