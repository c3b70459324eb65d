import { SNAPSHOT_BASE64 } from '../../test/native/mapLibre';
import { Phone } from '../../test/native/phone';
import type { Bounds, TileSource } from '../services/tiles';

const WATER = { id: 'water', type: 'fill' };
const STYLE = { version: 8, sources: {}, layers: [WATER, { id: 'names', type: 'symbol' }] };
const HARBOR: Bounds = [9.95, 53.53, 9.99, 53.554];
const NEVER = new Promise<never>(() => {});

let phone: Phone<TileSource>;
let tiles: TileSource;

function serve(body: string) {
  phone.fetch.mockResolvedValue({ text: async () => body });
}

function relaunch() {
  phone.kill();
  tiles = phone.open();
}

function snapshot(bounds = HARBOR, signal = new AbortController().signal) {
  return tiles.snapshot(bounds, 'light', signal);
}

function fileAt(uri: string | null) {
  return new (jest.requireActual('expo-file-system').File)(uri);
}

beforeEach(() => {
  phone = new Phone(() => jest.requireActual('./tiles').createTiles(phone.storage.keyValue));
  tiles = phone.open();
  serve(JSON.stringify(STYLE));
});

describe('styles', () => {
  it('are fetched once for each launch and theme', async () => {
    const styles = await Promise.all([tiles.style('light'), tiles.style('light'), tiles.style('dark')]);
    expect([...styles, await tiles.style('light')]).toEqual([STYLE, STYLE, STYLE, STYLE]);
    expect(phone.fetch.mock.calls.map(([url]) => url)).toEqual([
      'https://tiles.openfreemap.org/styles/positron',
      'https://tiles.openfreemap.org/styles/dark',
    ]);
  });

  it('come from the kept copy while the host is slow', async () => {
    await tiles.style('light');
    relaunch();
    phone.fetch.mockReturnValue(NEVER);
    expect(await tiles.style('light')).toEqual(STYLE);
  });

  it('are refreshed behind the kept copy', async () => {
    await tiles.style('light');
    relaunch();
    serve(JSON.stringify({ ...STYLE, name: 'newer' }));
    await tiles.style('light');
    await phone.pass(0);
    expect(await tiles.style('light')).toMatchObject({ name: 'newer' });
  });

  it.each(['<html>Sign in to Wi-Fi</html>', '{"error":"refused"}', 'null', ''])(
    'are asked for again after the answer %p',
    async (body) => {
      serve(body);
      expect(await tiles.style('light')).toBeNull();
      serve(JSON.stringify(STYLE));
      expect(await tiles.style('light')).toEqual(STYLE);
    },
  );

  it('are served when they cannot be kept', async () => {
    phone.storage.diskFull = true;
    expect(await tiles.style('light')).toEqual(STYLE);
  });
});

describe('snapshots', () => {
  it('are drawn once, without labels or logo, and kept in the cache folder', async () => {
    const uri = await snapshot();
    expect(await snapshot()).toBe(uri);
    expect(uri).toContain('/cache/');
    expect(await fileAt(uri).base64()).toBe(SNAPSHOT_BASE64);
    const mapStyle = JSON.stringify({ ...STYLE, layers: [WATER] });
    expect(phone.mapLibre.createImage.mock.calls).toEqual([
      [{ mapStyle, bounds: HARBOR, width: 76, height: 76, logo: false, output: 'base64' }],
    ]);
  });

  it('are null without a style, and after a failure that is then retried', async () => {
    phone.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    phone.mapLibre.createImage.mockRejectedValueOnce(new Error('Could not create static map image'));
    expect([await snapshot(), await snapshot(), await snapshot()]).toEqual([null, null, expect.any(String)]);
  });

  it('are drawn two at a time, given up when stuck, and skipped once aborted', async () => {
    phone.mapLibre.createImage.mockReturnValue(NEVER);
    const scrolledAway = new AbortController();
    const results = Promise.all([1, 2, 3].map((east) => snapshot([0, 0, east, 1], scrolledAway.signal)));
    await phone.pass(1000);
    scrolledAway.abort();
    await phone.pass(15_000);
    expect(await results).toEqual([null, null, null]);
    expect(phone.mapLibre.createImage).toHaveBeenCalledTimes(2);
  });
});

it('forgets tiles, styles and snapshots, even one that is still being drawn', async () => {
  const uri = await snapshot();
  phone.mapLibre.createImage.mockReturnValue(new Promise((resolve) => phone.after(500, () => resolve('data:,AAAA'))));
  const late = snapshot([0, 0, 1, 1]);
  await phone.pass(100);
  await tiles.clear();
  await phone.pass(500);
  expect(await late).toBeNull();
  expect(fileAt(uri).exists).toBe(false);
  expect(phone.storage.items.size).toBe(0);
  expect(phone.mapLibre.clearAmbientCache).toHaveBeenCalled();
});
