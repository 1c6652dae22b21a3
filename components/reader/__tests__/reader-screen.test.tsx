import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { API_URL, type FakeServices } from '@/test/fake-services';
import { createLibraryServer, createNotebookEntry, createReadUsage } from '@/test/library-factories';
import { advanceTime, press, renderApp, setOnline } from '@/test/render-app';
import { addDays, createProfile } from '@/test/state-factories';

const READ_ROUTE = '/read/read-1';
const PAYWALL_TITLE = "That's 5 reads this month";

function listPlayedNames({ audioPlayer }: FakeServices): string[] {
  return audioPlayer.clips.map(({ uri }) => uri.replace(`${API_URL}/media/`, ''));
}

async function openRead(): Promise<void> {
  act(() => router.push(READ_ROUTE));
  await advanceTime(50);
}

describe('levels', () => {
  test("opens at the profile's level", async () => {
    createLibraryServer({ profile: createProfile({ readLevel: 'B1' }) });
    await renderApp(READ_ROUTE);

    expect(await screen.findByText('text-B1.')).toBeVisible();
  });

  test('a new level is shown and saved', async () => {
    const server = createLibraryServer();
    await renderApp(READ_ROUTE);

    await press('B2', 'tab');

    expect(screen.getByText('text-B2.')).toBeVisible();
    expect(server.state.profile?.readLevel).toBe('B2');
  });

  test('finishing records the read at its level', async () => {
    const server = createLibraryServer();
    await renderApp(READ_ROUTE);

    await press('Finish reading');

    expect(server.state.reads).toMatchObject([{ readId: 'read-1', level: 'A2', finished: true }]);
  });
});

describe('popover', () => {
  test.each([
    ['defects.', 'defect'],
    ["won't", "won't"],
    ['follow up,', 'follow up'],
    ['Quality', 'quality'],
  ])('a tap on "%s" shows the meaning of "%s"', async (text, lemma) => {
    createLibraryServer();
    await renderApp(READ_ROUTE);

    await press(text);

    expect(screen.getByText(`meaning of ${lemma}`)).toBeOnTheScreen();
  });

  test('a tap sends no request', async () => {
    const server = createLibraryServer();
    await renderApp(READ_ROUTE);
    await screen.findByText('find');
    await advanceTime(100);
    const requestCount = server.requests.length;

    await press('find');

    expect(server.requests).toHaveLength(requestCount);
  });

  test('a tap and a save render no other word again', async () => {
    createLibraryServer();
    await renderApp(READ_ROUTE);
    const neighbor = await screen.findByText('Workers');
    // Each render of a word creates a new style array.
    const style: unknown = neighbor.props.style;

    await press('find');
    await press('Save');

    expect(screen.getByText('Workers', { includeHiddenElements: true }).props.style).toBe(style);
  });

  test("plays the word's audio", async () => {
    createLibraryServer();
    const services = await renderApp(READ_ROUTE);
    await press('defects.');

    await press('Listen: defect');

    expect(listPlayedNames(services)).toEqual(['defect.m4a']);
  });

  test('Save stores the lemma with its sentence and read', async () => {
    const server = createLibraryServer();
    await renderApp(READ_ROUTE);
    await press('defects.');

    await press('Save');

    expect(server.state.notebook).toMatchObject([
      { word: 'defect', sentence: 'Workers find defects.', sourceReadId: 'read-1' },
    ]);
  });

  test('a saved word can be removed', async () => {
    const server = createLibraryServer({ notebook: [createNotebookEntry('defect')] });
    await renderApp(READ_ROUTE);
    await press('defects.');

    await press('Saved to Notebook');

    expect(server.state.notebook).toEqual([]);
  });
});

describe('narration', () => {
  test.each([
    ['Listen', ['first.m4a', 'second.m4a']],
    ['Slow', ['first-slow.m4a', 'second-slow.m4a']],
    ['Listen from paragraph 2', ['second.m4a']],
  ])('"%s" plays %j', async (label, expectedNames) => {
    createLibraryServer();
    const services = await renderApp(READ_ROUTE);

    await press(label);

    expect(listPlayedNames(services)).toEqual(expectedNames);
  });

  test('a paragraph that fails to load ends the narration', async () => {
    createLibraryServer();
    const services = await renderApp(READ_ROUTE);
    services.audioPlayer.result = 'failed';

    await press('Listen');

    expect(listPlayedNames(services)).toEqual(['first.m4a']);
  });
});

describe('free limit', () => {
  test("the server's refusal leads to the Paywall", async () => {
    createLibraryServer().failRoute('GET /reads/read-1', 403, 'free_limit_reached');
    await renderApp('/library');

    await openRead();

    expect(await screen.findByText(PAYWALL_TITLE)).toBeVisible();
  });

  test("the phone's own count leads to the Paywall offline", async () => {
    const reads = [{ readId: 'read-2', level: 'A2' as const, openedAt: addDays(0), finished: false }];
    const server = createLibraryServer({ usage: createReadUsage(4), reads });
    await renderApp('/library');
    await setOnline(server, false);

    await openRead();

    expect(await screen.findByText(PAYWALL_TITLE)).toBeVisible();
  });

  test('the fifth read can be reopened offline', async () => {
    const server = createLibraryServer({ usage: createReadUsage(4) });
    await renderApp('/library');
    await openRead();
    await press('Back');
    await setOnline(server, false);

    await openRead();

    expect(screen.getByText('Workers')).toBeVisible();
  });

  test('a Pro learner opens a sixth read', async () => {
    const entitlement = { pro: true, productId: 'deskspeak.pro.yearly', expiresAt: addDays(9) };
    createLibraryServer({ usage: createReadUsage(5), entitlement });
    await renderApp(READ_ROUTE);

    expect(await screen.findByText('Workers')).toBeVisible();
  });

  test('an earlier refusal does not block a read that the server now allows', async () => {
    const server = createLibraryServer();
    const routes = { ...server.routes };
    server.failRoute('GET /reads/read-1', 403, 'free_limit_reached');
    await renderApp('/library');
    await openRead();
    Object.assign(server.routes, routes);

    await openRead();

    expect(await screen.findByText('Workers')).toBeVisible();
  });
});

describe('unavailable reads', () => {
  test('a read that is not cached says that the phone is offline', async () => {
    const server = createLibraryServer();
    await renderApp('/library');
    await setOnline(server, false);

    await openRead();

    expect(await screen.findByText("You're offline")).toBeVisible();
  });

  test('an unknown read leads to the Library', async () => {
    createLibraryServer();
    await renderApp('/read/unknown');

    await press('Open the Library');

    expect(await screen.findByText('For you')).toBeVisible();
  });
});
