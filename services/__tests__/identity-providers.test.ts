import { signInAsync } from 'expo-apple-authentication';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { appleSignIn } from '../apple-sign-in';
import { createGoogleSignIn } from '../google-sign-in';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
}));

const google = jest.mocked(GoogleOneTapSignIn);
const googleSignIn = createGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' });

it('gives Apple the nonce, and returns its token and code', async () => {
  jest.mocked(signInAsync).mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' } as never);

  const credential = await appleSignIn.signIn('hash');

  expect(signInAsync).toHaveBeenCalledWith({ nonce: 'hash', requestedScopes: [1] });
  expect(credential).toEqual({ identityToken: 'token', authorizationCode: 'code' });
});

it('resolves to null when the Apple sheet is cancelled', async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await appleSignIn.signIn('hash')).toBeNull();
});

it('rejects when Apple fails', async () => {
  jest.mocked(signInAsync).mockRejectedValue(new Error('Unknown error.'));

  await expect(appleSignIn.signIn('hash')).rejects.toThrow('Unknown error.');
});

it('gives Google the nonce, and returns its token', async () => {
  google.presentExplicitSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } } as never);

  const credential = await googleSignIn.signIn('hash');

  expect(google.configure).toHaveBeenCalledWith({ webClientId: 'web', iosClientId: 'ios', nonce: 'hash' });
  expect(credential).toEqual({ idToken: 'token' });
});

it('resolves to null when the Google sheet is cancelled', async () => {
  google.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await googleSignIn.signIn('hash')).toBeNull();
});
