import * as Apple from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { BUTTON_HEIGHT, RADIUS } from '@/constants/theme';

import type { AppleCredential, IdentityProvider } from './identity-provider';

function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
  const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useColorScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={RADIUS.button}
      onPress={onPress}
      style={{ height: BUTTON_HEIGHT }}
    />
  );
}

export const appleSignIn: IdentityProvider<AppleCredential> = {
  Button: AppleButton,
  async signIn(nonce) {
    try {
      const requestedScopes = [Apple.AppleAuthenticationScope.EMAIL];
      const { identityToken, authorizationCode } = await Apple.signInAsync({ nonce, requestedScopes });
      if (!identityToken || !authorizationCode)
        throw new Error('Apple returned no identityToken or authorizationCode.');
      return { identityToken, authorizationCode };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};
