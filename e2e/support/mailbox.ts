import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { MAILBOX_DIRECTORY } from './environment';
import { listenOnFreePort } from './ports';

/** Starts an SMTP server that keeps each recipient's latest message in a file. */
export async function startMailServer(): Promise<{ url: string; stop(): void }> {
  rmSync(MAILBOX_DIRECTORY, { recursive: true, force: true });
  mkdirSync(MAILBOX_DIRECTORY, { recursive: true });
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        envelope.rcptTo.forEach(({ address }) => writeFileSync(path.join(MAILBOX_DIRECTORY, address), text));
        callback();
      }, callback);
    },
  });
  return { url: `smtp://127.0.0.1:${await listenOnFreePort(smtp.server)}`, stop: () => smtp.close() };
}

/** Waits for the message to `email`, deletes it, and returns its sign-in code. */
export async function takeSignInCode(email: string): Promise<string> {
  await expect.poll(() => readdirSync(MAILBOX_DIRECTORY)).toContain(email);
  const file = path.join(MAILBOX_DIRECTORY, email);
  const code = /\d{6}/.exec(readFileSync(file, 'utf8'))?.[0];
  rmSync(file);
  if (!code) throw new Error(`The message to ${email} holds no 6-digit code.`);
  return code;
}
