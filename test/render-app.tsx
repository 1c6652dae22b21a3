import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '@/components/navigation/app-providers';

import type { FakeServer } from './fake-server';
import { createFakeServices, type FakeServices } from './fake-services';
import { createSession } from './state-factories';

/** Renders the real routes at `url`, with fake timers. Create a `FakeServer` first. */
export async function renderApp(
  url = '/',
  services = createFakeServices(createSession()),
): Promise<FakeServices> {
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(50);
  return services;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function press(
  name: string | RegExp,
  role: 'button' | 'radio' | 'tab' = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(10);
}

export async function setOnline(server: FakeServer, isOnline: boolean): Promise<void> {
  server.isReachable = isOnline;
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime(10);
}

/** Starts or stops a recording as a screen reader does. */
export async function toggleRecording(): Promise<void> {
  const button = await screen.findByRole('button', { name: /^(Record|Stop recording)$/ });
  fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await advanceTime(0);
}

export async function record(durationMs = 1500): Promise<void> {
  await toggleRecording();
  await advanceTime(durationMs);
  await toggleRecording();
  await advanceTime(400);
}
