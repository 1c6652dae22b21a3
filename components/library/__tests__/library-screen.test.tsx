import { fireEvent, screen } from 'expo-router/testing-library';

import { createDraft, createLibraryServer, createReadUsage } from '@/test/library-factories';
import { press, renderApp } from '@/test/render-app';
import { addDays } from '@/test/state-factories';

describe('reads', () => {
  test('the list requests no read, since a request counts toward the limit', async () => {
    const server = createLibraryServer();
    await renderApp('/library');

    await screen.findByText('Title of read-3');

    expect(server.requests.filter(({ route }) => route.startsWith('GET /reads/'))).toEqual([]);
  });

  test('a free learner sees how many reads are left', async () => {
    createLibraryServer({ usage: createReadUsage(2) });
    await renderApp('/library');

    expect(await screen.findByText('3 free reads left')).toBeVisible();
  });

  test('a Pro learner sees no count', async () => {
    createLibraryServer({
      entitlement: { pro: true, productId: 'deskspeak.pro.yearly', expiresAt: addDays(9) },
    });
    await renderApp('/library');

    await screen.findByText('For you');

    expect(screen.queryByText(/free read/)).toBeNull();
  });

  test('the unfinished read is offered first', async () => {
    createLibraryServer({
      reads: [{ readId: 'read-2', level: 'A2', openedAt: addDays(0), finished: false }],
    });
    await renderApp('/library');

    expect(await screen.findByRole('button', { name: /Continue reading/ })).toHaveTextContent(
      /Title of read-2/,
    );
  });

  test('the level sets the reading time', async () => {
    createLibraryServer();
    await renderApp('/library');

    await press('B2', 'tab');

    expect(await screen.findByText('Career · 4 min')).toBeVisible();
  });

  test('the topic filter hides other topics', async () => {
    createLibraryServer();
    await renderApp('/library');

    await press('All topics');
    await press('Career', 'radio');

    expect(screen.getAllByText(/^Title of/)).toEqual([screen.getByText('Title of read-3')]);
  });

  test('a search without matches can be cleared', async () => {
    createLibraryServer();
    await renderApp('/library');
    await press('Search');
    fireEvent.changeText(screen.getByLabelText('Search reads'), 'zebra');

    await press('Show everything');

    expect(screen.getAllByText(/^Title of/)).toHaveLength(3);
  });

  test('a failed list loads on retry', async () => {
    const server = createLibraryServer();
    const routes = { ...server.routes };
    server.failRoute('GET /reads', 400);
    await renderApp('/library');
    await screen.findByText("That didn't load");
    Object.assign(server.routes, routes);

    await press('Try again');

    expect(await screen.findByText('Title of read-1')).toBeVisible();
  });
});

describe('templates', () => {
  test.each([
    [0, 'Leave · 4 sentences'],
    [2, 'Leave · Draft, 2 of 4 done'],
    [4, 'Leave · Finished'],
  ])('a draft with %i sentences shows "%s"', async (builtCount, expectedText) => {
    createLibraryServer({ drafts: [createDraft(builtCount)] });
    await renderApp('/library');

    await press('Templates', 'tab');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  test('the category filter hides other categories', async () => {
    createLibraryServer();
    await renderApp('/library');
    await press('Templates', 'tab');
    await screen.findByText('Title of day-off');

    await press('Reports', 'tab');

    expect(screen.getAllByText(/^Title of/)).toEqual([screen.getByText('Title of sales')]);
  });
});
