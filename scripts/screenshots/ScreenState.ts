import type { Page } from '@playwright/test';
import type { PreviewOptions } from '../browser/openPreview';

/** Each module in `states/` exports `SCREEN_STATES: ScreenState[]`. */
export interface ScreenState extends PreviewOptions {
  name: string;
  /** Leads from the first screen to this state. */
  reachState?: (page: Page) => Promise<unknown>;
  /** A viewport height that shows a long screen whole. */
  height?: number;
}
