import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { findChromium } from './findChromium';
import { PHONE_CONTEXT_OPTIONS } from './openPreview';

export interface PreviewBrowser {
  /** Creates a phone-sized page in its own browser context. */
  createPage: (options?: BrowserContextOptions) => Promise<Page>;
  closeBrowser: () => Promise<void>;
}

/** Builds the production preview, serves it on a free port and launches Chromium. */
export async function startPreviewBrowser(): Promise<PreviewBrowser> {
  const vite = await import('vite');
  await vite.build({ logLevel: 'error' });
  const server = await vite.preview({ logLevel: 'error', preview: { port: 0 } });
  const baseURL = server.resolvedUrls?.local[0];
  const browser = await chromium.launch({ executablePath: findChromium() });
  return {
    createPage: (options) => browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL, ...options }),
    closeBrowser: async () => {
      await browser.close();
      await server.close();
    },
  };
}
