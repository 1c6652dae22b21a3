import { test as base } from '../support/fixtures';
import { finishUnscored, openLastStep } from '../support/offline';
import { type PrivateServer, startPrivateServer } from '../support/private-server';
import { expectTotals, ONE_LESSON } from '../support/totals';

const test = base.extend<{ server: PrivateServer }>({
  server: async ({ browserName: _browserName }, provide) => {
    const server = await startPrivateServer();
    await provide(server);
    await server.stop();
  },
  apiUrl: ({ server }, provide) => provide(server.apiUrl),
});

test('a recording whose worker is killed mid-score is scored once', async ({ phone, account, server }) => {
  test.slow();
  const lesson = await openLastStep(phone, account);
  const unsavedScore = server.postgresProxy.stallAt('UPDATE "speech_attempt"');
  await finishUnscored(phone, lesson);
  await unsavedScore;

  await server.replaceWorker();

  await expectTotals(phone, account, ONE_LESSON);
});

for (const [service, proxyName] of [
  ['Redis', 'redisProxy'],
  ['PostgreSQL', 'postgresProxy'],
] as const) {
  test(`a lesson finished while ${service} is unreachable is stored once after it returns`, async ({
    phone,
    page,
    account,
    server,
  }) => {
    const lesson = await openLastStep(phone, account);
    server[proxyName].cut();
    await Promise.all([
      page.waitForResponse((response) => response.url().endsWith('/recordings') && response.status() === 503),
      finishUnscored(phone, lesson),
    ]);

    server[proxyName].restore();

    await expectTotals(phone, account, ONE_LESSON);
  });
}
