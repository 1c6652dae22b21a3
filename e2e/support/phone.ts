import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Challenge } from '@/lib/api/types';
import { type Exercise, getReferenceSentence } from '@/lib/lesson/exercises';
import type { Run } from '@/lib/lesson/run';
import { solveChallenge } from '@/test/solve-challenge';

import type { Account } from './account';
import type { PlayableContent } from './content';
import { getRunSetting } from './environment';
import { takeSignInCode } from './mailbox';
import type { Microphone } from './microphone';
import { getTranslator } from './translator';

/** Drives the app in one page, the way a learner does. */
export class Phone {
  /** Translates labels into the app's current interface language. */
  t: TFunction = getTranslator('en');

  constructor(
    readonly page: Page,
    private readonly microphone: Microphone,
  ) {}

  /** Opens the app against `apiUrl`, signed out. */
  async launch(apiUrl: string, path = '/'): Promise<void> {
    await this.page.addInitScript((url) => localStorage.setItem('apiUrl', url), apiUrl);
    await this.page.goto(getRunSetting('E2E_APP_URL') + path);
  }

  /** Opens the app with the account's session already stored. */
  async launchAs(account: Account, path = '/'): Promise<void> {
    await this.store('session', account.session);
    await this.launch(account.apiUrl, path);
  }

  /** Opens `content` at the exercise `index`, by storing the run that the app would have saved there. */
  async launchAt(account: Account, { id, kind, exercises }: PlayableContent, index: number): Promise<void> {
    const run: Run = {
      id: randomUUID(),
      kind,
      contentId: id,
      exercises,
      index,
      missCounts: {},
      skippedIds: [],
    };
    await this.store(`v1/${account.session.user.id}/runs/${run.id}`, run);
    await this.launchAs(account, `/${kind}/${id}`);
  }

  private async store(key: string, value: object): Promise<void> {
    await this.page.goto(`${getRunSetting('E2E_APP_URL')}/metadata.json`);
    await this.page.evaluate((item) => localStorage.setItem(item.key, item.json), {
      key,
      json: JSON.stringify(value),
    });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async tap(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async signInWithEmail(email: string): Promise<void> {
    await this.tap(this.t('welcome.continueWithEmail'));
    await this.page.getByRole('textbox').fill(email);
    await this.tap(this.t('signIn.sendCode'));
    await this.page
      .getByRole('textbox', { name: this.t('signIn.codeLabel') })
      .fill(await takeSignInCode(email));
  }

  /** Picks the explanation language by its own name, and keeps the other defaults. */
  async onboard(languageName: string): Promise<void> {
    await this.page.getByRole('radio', { name: languageName }).click();
    for (const step of ['explanation', 'interface', 'course'] as const) {
      await this.expectText(this.t(`onboarding.${step}Title`));
      await this.tap(this.t('common.continue'));
    }
    await this.tap(this.t('onboarding.finish'));
  }

  /** Holds the record button while the microphone hears `text`. */
  async speak(text: string, whileHolding?: () => Promise<void>): Promise<void> {
    const durationMs = await this.microphone.loadSpeech(text);
    await this.getButton(this.t('speak.record')).hover();
    await this.page.mouse.down();
    await this.expectText(this.t('speak.releaseToFinish'));
    await this.page.waitForTimeout(Math.max(1100, durationMs - 400));
    await whileHolding?.();
    await this.page.mouse.up();
  }

  async chooseOptions(challenge: Challenge, indexes: number[]): Promise<void> {
    for (const index of indexes) {
      const name = challenge.options[index];
      const bank = this.page.getByRole('group', { name: this.t('common.wordTiles') });
      const option =
        challenge.type === 'order'
          ? bank.getByRole('button', { name, exact: true })
          : this.page.getByRole('radio', { name, exact: true });
      await option.first().click();
    }
    await this.tap(this.t('common.check'));
  }

  /** Gives the right answer, and waits until the app has accepted it. */
  async answerExercise(exercise: Exercise): Promise<void> {
    if (exercise.type === 'meet') return this.expectText(exercise.concept.explanation);
    if (exercise.type === 'hear') return this.expectText(this.t('lesson.hearTitle'));
    if (exercise.type === 'use')
      return this.chooseOptions(exercise.challenge, solveChallenge(exercise.challenge));
    await this.speak(getReferenceSentence(exercise).text);
    await this.expectText(this.t('speak.tapWord'));
  }

  /** Closes the run, which sends its events to the server. */
  async leaveRun(): Promise<void> {
    await this.tap(this.t('common.close'));
    await this.tap(this.t('lesson.leave'));
  }

  async playExercises(exercises: readonly Exercise[]): Promise<void> {
    for (const exercise of exercises) {
      await this.answerExercise(exercise);
      await this.tap(this.t('common.continue'));
    }
  }
}
