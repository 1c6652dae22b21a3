import { FakeWebSocket } from '@/test/fake-web-socket';

import { openUpdateSocket } from '../update-socket';

const OPTIONS = { apiUrl: 'https://api.test', token: 'secret', onUpdate: jest.fn() };

function getLatestSocket() {
  return FakeWebSocket.instances.at(-1)!;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('sends the token in a message and not in the URL', () => {
  openUpdateSocket(OPTIONS);

  getLatestSocket().onopen?.();

  expect(getLatestSocket()).toMatchObject({
    url: 'wss://api.test/updates',
    sentMessages: ['{"token":"secret"}'],
  });
});

it('waits longer before each reconnect', () => {
  openUpdateSocket(OPTIONS);
  getLatestSocket().onclose?.({ code: 1006 });
  jest.advanceTimersByTime(1000);

  getLatestSocket().onclose?.({ code: 1006 });
  jest.advanceTimersByTime(1000);
  expect(FakeWebSocket.instances).toHaveLength(2);

  jest.advanceTimersByTime(1000);
  expect(FakeWebSocket.instances).toHaveLength(3);
});

it('does not reconnect after it is closed', () => {
  const close = openUpdateSocket(OPTIONS);
  getLatestSocket().onclose?.({ code: 1006 });

  close();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
