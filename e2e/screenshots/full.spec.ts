import type { DrillItem } from '@/lib/api/types';
import { buildDrillExercises, getReferenceSentence } from '@/lib/lesson/exercises';
import { EXPLANATION_LANGUAGES, type InterfaceLanguage, LANGUAGES } from '@/lib/languages';
import { solveChallenge } from '@/test/solve-challenge';

import { Account, createEmail } from '../support/account';
import { findExercise, loadLesson, makeItemsDue, unlockRoleplay } from '../support/content';
import { expect, test } from '../support/fixtures';
import { tapOpeningWord } from '../support/library';
import { takeSignInCode } from '../support/mailbox';
import {
  goOffline,
  goOnline,
  serveAppFilesOffline,
  speakLastStep,
  waitForCachedCourses,
} from '../support/offline';
import { getTranslator } from '../support/translator';
import { captureScreen } from './capture';
import { seedFinishedDraft, seedHistory, TEMPLATE_ID } from './seed';

const VARIANTS: { name: string; uiLang: InterfaceLanguage; options: Parameters<typeof test.use>[0] }[] = [
  { name: 'light', uiLang: 'en', options: {} },
  { name: 'dark', uiLang: 'en', options: { colorScheme: 'dark' } },
  { name: 'thai', uiLang: 'th', options: { locale: 'th-TH' } },
  {
    name: 'portuguese-320',
    uiLang: 'pt',
    options: { locale: 'pt-BR', viewport: { width: 320, height: 568 } },
  },
];

for (const { name: variant, uiLang, options } of VARIANTS) {
  test.describe(variant, () => {
    const t = getTranslator(uiLang);
    const explanationLang = EXPLANATION_LANGUAGES.find((language) => language === uiLang) ?? 'vi';
    let capture: (name: string) => Promise<void>;

    test.use(options);
    test.use({
      account: async ({ apiUrl }, provide) =>
        provide(await Account.createOnboarded(apiUrl, { explanationLang, uiLang })),
    });
    test.beforeEach(({ phone, page }) => {
      phone.t = t;
      capture = async (name) => {
        await expect(page.getByRole('button').first()).toBeVisible();
        await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
        await captureScreen(page, variant, name);
      };
    });

    test('sign-in and onboarding', async ({ phone, page, apiUrl }) => {
      const email = createEmail();
      await phone.launch(apiUrl);
      await phone.expectText(t('welcome.title'));
      await capture('welcome');
      await phone.tap(t('welcome.continueWithEmail'));
      await page.getByRole('textbox').fill(email);
      await capture('email');
      await phone.tap(t('signIn.sendCode'));
      const code = await takeSignInCode(email);
      await page
        .getByRole('textbox', { name: t('signIn.codeLabel') })
        .fill(code === '000000' ? '111111' : '000000');
      await capture('code-wrong');
      await page.getByRole('textbox').fill(code);
      await page.getByRole('radio', { name: LANGUAGES[explanationLang].nativeName }).click();
      for (const step of ['explanation', 'interface', 'course']) {
        await capture(`onboarding-${step}`);
        await phone.tap(t('common.continue'));
      }
      await capture('onboarding-reminder');
    });

    test('tabs and their screens', async ({ phone, page, account }) => {
      const { mission, read } = await seedHistory(account);
      await phone.launchAs(account, `/mission/${mission.id}`);
      await phone.tap(new RegExp(`^${t('downloads.mission.absent')}`));
      await expect(page.getByText(t('downloads.mission.complete'))).toBeVisible({ timeout: 200_000 });
      const paths = [
        'course',
        `mission/${mission.id}`,
        'library',
        'review',
        'notebook',
        'profile',
        'achievements',
        'downloads',
        'settings',
        'paywall?reason=lessons',
        'ad',
        'terms',
        'privacy',
        `template/${TEMPLATE_ID}`,
        '',
        `read/${read.id}`,
      ];
      for (const path of paths) {
        await phone.launchAs(account, `/${path}`);

        await capture(path.split(/[/?]/)[0] || 'home');
      }
      await tapOpeningWord(page, read, 3);
      await capture('read-popover');
      await phone.launchAs(account, '/library');
      await phone.openTab(t('library.section.templates'));
      await capture('templates');
      await phone.launchAs(account, '/settings');
      await phone.tap(t('deletion.action'));
      await capture('delete-account');
    });

    test('sheets and Pro', async ({ phone, page, account }) => {
      await seedHistory(account);
      await phone.launchAs(account, '/review');
      await page
        .getByRole('img', { name: t('review.strength', { strength: 0, max: 5 }) })
        .first()
        .click();
      await capture('review-item');
      await phone.launchAs(account, '/achievements');
      await phone.tap(new RegExp(`^${t('achievements.family.speaking')}`, 'i'));
      await capture('achievements-expanded');
      await page.getByRole('button').nth(2).click();
      await capture('achievements-badge');
      await phone.launchAs(account, '/library');
      await phone.tap(t('library.allTopics'));
      await capture('library-topics');
      await phone.launchAs(account, '/settings');
      await phone.tap(new RegExp(`^${t('reminder.name')}`));
      await capture('settings-reminder');
      page.on('dialog', (dialog) => dialog.accept('purchased'));
      await phone.launchAs(account, '/paywall');
      await phone.tap(t('pro.buy'));
      await phone.expectText(t('pro.activeTitle'));
      await capture('paywall-active');
    });

    test('the Template Builder', async ({ phone, page, account }) => {
      await phone.launchAs(account, `/template/${TEMPLATE_ID}`);
      await phone.tap(t('templates.useKeyboard'));
      await page.getByRole('textbox').fill('Hey you');
      await phone.tap(t('common.check'));
      await capture('template-typing');
      const template = await seedFinishedDraft(account, explanationLang);
      await phone.launchAs(account, `/template/${template.id}`);
      await phone.expectText(t('templates.builtTitle'));
      await capture('template-finished');
      await phone.tap(t('templates.addDetails'));
      await page.getByPlaceholder(t('templates.example', { example: '25' }), { exact: true }).fill('1');
      await capture('template-details');
    });

    test('a lesson', async ({ phone, account }) => {
      const lesson = await loadLesson(account, 0, explanationLang);
      // A new account has no saved run that would resume in place of this one.
      const openExercise = async (index: number): Promise<void> =>
        phone.launchAt(
          await Account.createOnboarded(account.apiUrl, { explanationLang, uiLang }),
          lesson,
          index,
        );
      for (const [index, exercise] of lesson.exercises.entries()) {
        const isShown = exercise.type === 'use' ? index < 15 : index < 5;
        if (!isShown) continue;
        await openExercise(index);
        if (exercise.type === 'react') await expect(phone.getButton(t('speak.record'))).toBeVisible();
        await capture(`lesson-${exercise.type === 'use' ? exercise.challenge.type : exercise.type}`);
        if (exercise.type !== 'use' || exercise.challenge.type !== 'order') continue;
        await phone.chooseOptions(exercise.challenge, solveChallenge(exercise.challenge).reverse());
        await capture('lesson-hint');
        await openExercise(index);
        await phone.answerExercise(exercise);
        await capture('lesson-correct');
      }
    });

    test('the Speak Sheet and Results', async ({ phone, page, account }) => {
      const lesson = await loadLesson(account, 0, explanationLang);
      const own = findExercise({ ...lesson, exercises: lesson.exercises.slice(-1) }, 'own');
      const { text } = getReferenceSentence(own);
      await phone.launchAt(account, lesson, lesson.exercises.length - 1);
      await phone.speak(text.replace(/\S+$/, 'thing.'), () => capture('speak-recording'));
      await page
        .getByRole('button', { name: new RegExp(`: (${t('speak.grade.red')}|${t('speak.grade.omitted')})$`) })
        .first()
        .waitFor();
      await capture('speak-scored');
      await phone.tap(t('common.close'));
      await capture('lesson-leave');
      await phone.tap(t('lesson.keepGoing'));
      await phone.tap(t('common.tryAgain'));
      await phone.playExercises([own]);
      await capture('results');
    });

    test('a late score', async ({ phone, account }) => {
      const lesson = await loadLesson(account, 0, explanationLang);
      await serveAppFilesOffline(phone);
      await phone.launchAt(account, lesson, lesson.exercises.length - 1);
      await phone.expectText(t('lesson.fromMemory'));
      await waitForCachedCourses(phone);
      await goOffline(phone);
      await speakLastStep(phone, lesson);
      await capture('offline-speak');
      await phone.tap(t('common.continue'));
      await capture('offline-results');
      await phone.tap(t('results.doneForToday'));
      await capture('offline-home');
      await goOnline(phone);
      await phone.tap(new RegExp(`^${t('lateScores.title')}`));
      await capture('late-scores');
    });

    test('a roleplay, a review and a drill', async ({ phone, account }) => {
      const roleplay = await unlockRoleplay(account, explanationLang);
      await phone.launchAs(account, roleplay.route);
      await capture('roleplay-start');
      await phone.playExercises(roleplay.exercises.slice(0, 3));
      await capture('roleplay');
      await phone.playExercises(roleplay.exercises.slice(3));
      await capture('roleplay-summary');
      const reviews = await makeItemsDue(account, 2);
      await phone.launchAs(account, '/review-now');
      await phone.expectText(t('common.check'));
      await capture('review-now');
      await phone.playExercises(reviews);
      await phone.expectText(t('results.title.review'));
      await capture('review-results');
      const drill = buildDrillExercises(await account.getContent<DrillItem[]>('/sounds/M/drill'));
      await phone.launchAs(account, '/drill/M');
      await phone.expectText(t('sounds.saySentence'));
      await capture('drill');
      await phone.playExercises(drill);
      await phone.expectText(t('results.title.drill'));
      await capture('drill-results');
    });
  });
}
