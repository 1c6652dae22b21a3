import { fireEvent, screen } from 'expo-router/testing-library';

import { createLibraryServer, createNotebookEntry } from '@/test/library-factories';
import { press, renderApp } from '@/test/render-app';

const NOTEBOOK = [createNotebookEntry('defect'), createNotebookEntry('invoice')];

test('the empty state leads to the Library', async () => {
  createLibraryServer();
  await renderApp('/notebook');

  await press('Find a read');

  expect(await screen.findByText('For you')).toBeVisible();
});

test('an entry opens its source read', async () => {
  createLibraryServer({ notebook: [createNotebookEntry('defect')] });
  await renderApp('/notebook');

  await press('Title of read-1');

  expect(await screen.findByText('Workers')).toBeVisible();
});

test('entries show their sentence when the list of reads cannot load', async () => {
  createLibraryServer({ notebook: NOTEBOOK }).failRoute('GET /reads');
  await renderApp('/notebook');

  expect(await screen.findByText('We saw the defect.')).toBeVisible();
});

test('the search hides other entries', async () => {
  createLibraryServer({ notebook: NOTEBOOK });
  await renderApp('/notebook');

  fireEvent.changeText(await screen.findByLabelText('Search your words'), 'INVO');

  expect(screen.getAllByText(/^meaning of/)).toEqual([screen.getByText('meaning of invoice')]);
});

test('delete removes only that entry', async () => {
  const server = createLibraryServer({ notebook: NOTEBOOK });
  await renderApp('/notebook');

  await press('Delete defect');

  expect(server.state.notebook).toMatchObject([{ word: 'invoice' }]);
});

test('undo restores the entry with its sentence and read', async () => {
  const server = createLibraryServer({ notebook: [createNotebookEntry('defect')] });
  await renderApp('/notebook');
  await press('Delete defect');

  await press('Undo');

  expect(server.state.notebook).toMatchObject([
    { word: 'defect', sentence: 'We saw the defect.', sourceReadId: 'read-1' },
  ]);
});
