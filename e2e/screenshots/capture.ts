import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../support/environment';

const ANIMATION_MS = 900;

/** Saves `screenshots/GROUP/NAME.png` once the screen's animations have ended. */
export async function captureScreen(page: Page, group: string, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', group, `${name}.png`) });
}
