import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { test as base } from '@playwright/test';

import { Account } from './account';
import { getRunSetting, RUN_DIRECTORY } from './environment';
import { Microphone } from './microphone';
import { Phone } from './phone';

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}

interface Fixtures {
  apiUrl: string;
  /** A new learner who has finished onboarding, with explanations in Vietnamese. */
  account: Account;
  phone: Phone;
}

export const test = base.extend<Fixtures, { microphone: Microphone }>({
  microphone: [
    ({ browserName }, provide, { parallelIndex }) =>
      provide(new Microphone(path.join(RUN_DIRECTORY, `${browserName}-microphone-${parallelIndex}.wav`))),
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ microphone }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${microphone.file}%noloop`,
          '--autoplay-policy=no-user-gesture-required',
        ],
      }),
    { scope: 'worker' },
  ],
  apiUrl: ({ browserName: _browserName }, provide) => provide(getRunSetting('E2E_API_URL')),
  account: async ({ apiUrl }, provide) => provide(await Account.createOnboarded(apiUrl)),
  phone: ({ page, microphone }, provide) => provide(new Phone(page, microphone)),
});

export { expect } from '@playwright/test';
