import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

export interface GoogleCredential {
  idToken: string;
}

export interface IdentityProvider<Credential> {
  /** The provider's own button, which its brand rules require. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Shows the provider's sheet. Resolves to null if the learner cancels. */
  signIn(hashedNonce: string): Promise<Credential | null>;
}
