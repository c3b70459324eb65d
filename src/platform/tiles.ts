import { OfflineManager } from '@maplibre/maplibre-react-native';

import type { KeyValueStore } from '../services/keyValue';
import type { TileSource } from '../services/tiles';
import { createPublishedStyles } from './publishedStyles';
import { createSnapshots } from './snapshots';

const OPEN_FREE_MAP = {
  light: 'https://tiles.openfreemap.org/styles/positron',
  dark: 'https://tiles.openfreemap.org/styles/dark',
};

export function createTiles(cache: KeyValueStore): TileSource {
  const styles = createPublishedStyles(OPEN_FREE_MAP, cache);
  const snapshots = createSnapshots(styles);
  return {
    style: styles.style,
    snapshot: snapshots.snapshot,
    async clear() {
      await Promise.all([styles.clear(), snapshots.clear(), OfflineManager.clearAmbientCache()]);
    },
  };
}
