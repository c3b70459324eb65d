import { StaticMapImageManager, type StyleSpecification } from '@maplibre/maplibre-react-native';
import { Semaphore } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';

import type { Scheme } from '../constants/theme';
import type { Bounds, TileSource } from '../services/tiles';
import { orNullAfter } from './orNullAfter';

const SIDE_PT = 76;
const AT_ONCE = 2;
/** On Android a snapshot that fails never settles. */
const TIMEOUT_MS = 15_000;

/** Resolves to a PNG in base64. As a file it would land among the documents that iOS backs up. */
async function draw(style: StyleSpecification, bounds: Bounds): Promise<string | undefined> {
  const unlabelled = { ...style, layers: style.layers.filter(({ type }) => type !== 'symbol') };
  const drawing = StaticMapImageManager.createImage({
    mapStyle: unlabelled,
    bounds,
    width: SIDE_PT,
    height: SIDE_PT,
    logo: false,
    output: 'base64',
  });
  const dataUri = await orNullAfter(TIMEOUT_MS, drawing);
  return dataUri?.split(',')[1];
}

export function createSnapshots(styles: Pick<TileSource, 'style'>): Pick<TileSource, 'snapshot' | 'clear'> {
  const folder = new Directory(Paths.cache, 'snapshots');
  const slots = new Semaphore(AT_ONCE);
  let timesCleared = 0;

  async function findOrDraw(bounds: Bounds, scheme: Scheme, signal: AbortSignal): Promise<string | null> {
    const file = new File(folder, `${scheme}_${bounds.map((degrees) => degrees.toFixed(6)).join('_')}.png`);
    if (file.exists) return file.uri;
    const clearedBefore = timesCleared;
    const style = await styles.style(scheme);
    if (!style) return null;

    await slots.runExclusive(async () => {
      if (signal.aborted || file.exists) return;
      const png = await draw(style, bounds);
      if (!png || timesCleared !== clearedBefore) return;
      folder.create({ idempotent: true });
      file.write(png, { encoding: 'base64' });
    });
    return file.exists ? file.uri : null;
  }

  return {
    snapshot: (bounds, scheme, signal) => findOrDraw(bounds, scheme, signal).catch(() => null),
    async clear() {
      timesCleared += 1;
      if (folder.exists) folder.delete();
    },
  };
}
