/// <reference types="vite/types/importMeta.d.ts" />

const ASSET_URLS = import.meta.glob<string>(
  ['../../assets/fonts/*.ttf', '../../assets/illustrations/*.jpg', './samplePhotos/*.jpg'],
  { eager: true, import: 'default' },
);

/** Loads every font and image into the HTTP cache, so that the preview runs offline after launch. */
export async function prefetchAssets(): Promise<void> {
  await Promise.all(Object.values(ASSET_URLS).map(async (url) => (await fetch(url)).arrayBuffer()));
}
