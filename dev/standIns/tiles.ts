import { Mutex } from 'async-mutex';
import { Map as GlMap, type StyleSpecification } from 'maplibre-gl';

import { createPublishedStyles } from '../../src/platform/publishedStyles';
import type { KeyValueStore } from '../../src/services/keyValue';
import type { Bounds, TileSource } from '../../src/services/tiles';
import { controls } from '../simulator/controls';

export function createTiles(cache: KeyValueStore): TileSource {
  const { tileHost } = controls();
  const styles = createPublishedStyles(
    { light: `${tileHost}/styles/positron`, dark: `${tileHost}/styles/dark` },
    cache,
  );
  const style: TileSource['style'] = async (scheme) => (controls().tiles ? styles.style(scheme) : null);
  const pictures = new Map<string, string>();
  const easels = new Map<string, GlMap>();
  const turn = new Mutex();

  async function draw(bounds: Bounds, scheme: string, published: StyleSpecification): Promise<string> {
    let map = easels.get(scheme);
    if (!map) {
      const container = document.body.appendChild(
        Object.assign(document.createElement('figure'), { className: 'easel' }),
      );
      const unlabelled = { ...published, layers: published.layers.filter(({ type }) => type !== 'symbol') };
      map = new GlMap({ container, style: unlabelled, interactive: false, attributionControl: false });
      easels.set(scheme, map);
    }
    await map.fitBounds(bounds, { animate: false }).once('idle');
    return map.getCanvas().toDataURL();
  }

  return {
    style,
    snapshot: (bounds, scheme, signal) =>
      turn.runExclusive(async () => {
        const key = `${scheme} ${bounds.join()}`;
        const published = signal.aborted ? null : await style(scheme);
        if (!published) return null;
        if (!pictures.has(key)) pictures.set(key, await draw(bounds, scheme, published as StyleSpecification));
        return pictures.get(key) ?? null;
      }),
    async clear() {
      pictures.clear();
      await styles.clear();
    },
  };
}
