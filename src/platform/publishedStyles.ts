import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import * as v from 'valibot';

import type { Scheme } from '../constants/theme';
import type { KeyValueStore } from '../services/keyValue';
import type { TileSource } from '../services/tiles';

const DOWNLOAD_TIMEOUT_MS = 20_000;

const StyleOutline = v.looseObject({ version: v.literal(8), sources: v.looseObject({}), layers: v.array(v.unknown()) });

/** Throws for anything else, such as the sign-in page of a public Wi-Fi. */
function parseStyle(text: string | null): StyleSpecification {
  return v.parse(v.pipe(v.string(), v.parseJson(), StyleOutline), text) as StyleSpecification;
}

function cacheKey(url: string): string {
  return `mapStyle:${url}`;
}

export function createPublishedStyles(
  urls: Record<Scheme, string>,
  cache: KeyValueStore,
): Pick<TileSource, 'style' | 'clear'> {
  const downloads = new Map<string, Promise<StyleSpecification | null>>();

  async function download(url: string): Promise<StyleSpecification> {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    const text = await response.text();
    const style = parseStyle(text);
    // A full disk costs only the offline copy.
    await cache.setItem(cacheKey(url), text).catch(() => {});
    return style;
  }

  function downloadOnce(url: string): Promise<StyleSpecification | null> {
    const result =
      downloads.get(url) ??
      download(url).catch(() => {
        downloads.delete(url);
        return null;
      });
    downloads.set(url, result);
    return result;
  }

  return {
    style(scheme) {
      const published = downloadOnce(urls[scheme]);
      const kept = cache.getItem(cacheKey(urls[scheme])).then(parseStyle);
      return kept.catch(() => published);
    },
    async clear() {
      downloads.clear();
      await Promise.all(Object.values(urls).map((url) => cache.removeItem(cacheKey(url))));
    },
  };
}
