import { getErrorCode } from '@/lib/api/errors';

const MESSAGE_KEYS = {
  invalid: 'signIn.invalidEmail',
  max_length: 'signIn.invalidEmail',
  throttled: 'signIn.throttled',
  email_unavailable: 'signIn.emailUnavailable',
  invalid_code: 'signIn.invalidCode',
  expired_code: 'signIn.expiredCode',
  too_many_attempts: 'signIn.tooManyAttempts',
} as const;

export const UNREACHABLE_KEY = 'signIn.unreachable';

type ErrorCode = keyof typeof MESSAGE_KEYS;

export function getSignInErrorKey(error: unknown): (typeof MESSAGE_KEYS)[ErrorCode] | typeof UNREACHABLE_KEY {
  const code = getErrorCode(error) ?? '';
  return code in MESSAGE_KEYS ? MESSAGE_KEYS[code as ErrorCode] : UNREACHABLE_KEY;
}
