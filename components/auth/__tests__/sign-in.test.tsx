import { fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { FakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { advanceTime, press, renderApp } from '@/test/render-app';
import { createSession, createState } from '@/test/state-factories';

let server: FakeServer;

async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(10);
}

async function requestCode(email = 'learner@example.com') {
  const services = await renderApp('/', createFakeServices(null));
  await press('Continue with email');
  await type('Email', email);
  await press('Send code');
  return services;
}

beforeEach(() => {
  server = new FakeServer();
  server.routes['POST /auth/email/request'] = jest.fn(() => null);
  server.routes['POST /auth/email/verify'] = jest.fn(() => createSession());
});

it('sends a trimmed, lowercase address', async () => {
  await requestCode('  Learner@Example.com ');

  expect(server.routes['POST /auth/email/request']).toHaveBeenCalledWith({
    email: 'learner@example.com',
    language: 'en',
  });
});

it('accepts a pasted code with spaces and full-width digits', async () => {
  await requestCode();

  await type('6-digit code', '１２３ ４５６');

  expect(server.routes['POST /auth/email/verify']).toHaveBeenCalledWith({
    email: 'learner@example.com',
    code: '123456',
  });
});

it('leads a returning learner to Home', async () => {
  await requestCode();

  await type('6-digit code', '123456');

  expect(await screen.findByText('Daily goal')).toBeOnTheScreen();
});

it.each([
  ['invalid_code', /isn't right/],
  ['expired_code', /has expired/],
])('shows %s beside the field', async (code, message) => {
  server.failRoute('POST /auth/email/verify', 400, code);
  await requestCode();

  await type('6-digit code', '000000');

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});

it('keeps the email and offers "Try again" when the server is unreachable', async () => {
  server.isReachable = false;

  await requestCode();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('learner@example.com')).toBeOnTheScreen();
});

it('returns to Welcome on a 401', async () => {
  server.failRoute('POST /sync', 401);

  const { tokenStorage } = await renderApp('/');

  expect(await screen.findByText(/sign in again/)).toBeOnTheScreen();
  expect(tokenStorage.session).toBeNull();
});

it('saves the choices of Onboarding to the profile', async () => {
  server.state = createState({ profile: null });
  await renderApp('/');

  await press(/Thai/, 'radio');
  for (let step = 0; step < 3; step += 1) await press('Continue');
  await press(/Evening/, 'radio');
  await press('Start learning');

  expect(server.state.profile).toMatchObject({
    explanationLang: 'th',
    uiLang: 'en',
    courseId: 'course-1',
    reminderTime: '20:00',
  });
});

it("leaves Android's back button to the system on the first step of Onboarding", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  server.state = createState({ profile: null });
  await renderApp('/');
  await screen.findByText('Which language do you speak?');

  const isHandled = addListener.mock.calls.some(([, listener]) => listener({} as never));

  expect(isHandled).toBe(false);
});
