import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GoogleOneTapSignIn, GoogleSignInButton } from 'react-native-nitro-google-signin';

import type { GoogleCredential, IdentityProvider } from './identity-provider';

export interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

function GoogleButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <GoogleSignInButton
      signInBehavior="none"
      size="wide"
      disabled={false}
      colorScheme={useColorScheme() === 'dark' ? 'dark' : 'light'}
      onPress={onPress}
      style={{ alignSelf: 'center', maxWidth: '100%' }}
    />
  );
}

export function createGoogleSignIn(clientIds: GoogleClientIds): IdentityProvider<GoogleCredential> {
  return {
    Button: GoogleButton,
    async signIn(nonce) {
      GoogleOneTapSignIn.configure({ ...clientIds, nonce });
      await GoogleOneTapSignIn.checkPlayServices();
      // The silent flow could return a cached token, which would not hold this nonce.
      const { data } = await GoogleOneTapSignIn.presentExplicitSignIn();
      return data && { idToken: data.idToken };
    },
  };
}
