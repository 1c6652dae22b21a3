import { getDatabaseUrl, getRunSetting, RUN_DIRECTORY, RUN_NAME } from './environment';
import { findFreePort } from './ports';
import { TcpProxy } from './tcp-proxy';

export interface PrivateServer {
  apiUrl: string;
  postgresProxy: TcpProxy;
  redisProxy: TcpProxy;
  /** Sends SIGKILL to the scoring worker, and starts another. */
  replaceWorker(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Starts an API and a scoring worker that reach the run's database and Redis through proxies.
 * They have their own Redis key prefix, so their faults affect no other test.
 */
export async function startPrivateServer(): Promise<PrivateServer> {
  const server = await import('../../dev/scripts/server.mjs');
  const { stopProcess } = await import('../../dev/scripts/processes.mjs');
  const postgresProxy = await TcpProxy.start(getDatabaseUrl(), 5432);
  const redisProxy = await TcpProxy.start(process.env.REDIS_URL ?? 'redis://localhost:6379/0', 6379);
  const apiPort = await findFreePort();
  const env = server.createServerEnvironment({
    API_PORT: String(apiPort),
    DATABASE_URL: postgresProxy.url,
    // Without TLS, `stallAt` can match a query.
    PGSSLMODE: 'disable',
    REDIS_URL: redisProxy.url,
    REDIS_KEY_PREFIX: `${RUN_NAME}-${apiPort}`,
    EMAIL_URL: getRunSetting('E2E_EMAIL_URL'),
    DATA_DIRECTORY: RUN_DIRECTORY,
    LOG_LEVEL: 'CRITICAL',
  });
  let worker = server.startScoringWorker(env);
  const api = await server.startApi(env);

  return {
    apiUrl: `http://127.0.0.1:${apiPort}`,
    postgresProxy,
    redisProxy,
    async replaceWorker() {
      await stopProcess(worker, 'SIGKILL');
      worker = server.startScoringWorker(env);
    },
    async stop() {
      await Promise.all([worker, api].map((child) => stopProcess(child, 'SIGKILL')));
      postgresProxy.stop();
      redisProxy.stop();
    },
  };
}
