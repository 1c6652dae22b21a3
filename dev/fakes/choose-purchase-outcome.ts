import { Alert } from 'react-native';

import type { FakeOutcome } from './fake-purchase-service';

const OUTCOMES: FakeOutcome[] = ['purchased', 'refused', 'pending'];

export async function chooseOutcomeInBrowser(): Promise<FakeOutcome> {
  const answer = window.prompt(`Test store. Enter ${OUTCOMES.join(', ')}, or cancel.`, 'purchased');
  return OUTCOMES.find((outcome) => outcome === answer) ?? 'cancelled';
}

export function chooseOutcomeOnPhone(): Promise<FakeOutcome> {
  return new Promise((resolve) => {
    const buttons = OUTCOMES.map((outcome) => ({ text: outcome, onPress: () => resolve(outcome) }));
    const cancel = (): void => resolve('cancelled');
    // Android shows three buttons at most, and cancels with a tap outside the dialog.
    Alert.alert(
      'Test store',
      'Choose the result.',
      [...buttons, { text: 'cancelled', style: 'cancel', onPress: cancel }],
      {
        cancelable: true,
        onDismiss: cancel,
      },
    );
  });
}
