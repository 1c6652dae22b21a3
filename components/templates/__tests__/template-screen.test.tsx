import * as Clipboard from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';

import type { TemplateDraft } from '@/lib/api/types';
import { createTitle } from '@/test/content-factories';
import type { FakeServer } from '@/test/fake-server';
import { createDraft, createLibraryServer, createTemplate } from '@/test/library-factories';
import { advanceTime, press, renderApp, setOnline } from '@/test/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const FIELDS = { manager: 'Ms. Sato', date: 'May 2', sender: 'Ana' };
const SYNC_TIMEOUT_MS = 10_000;

async function openTemplate(...drafts: TemplateDraft[]): Promise<FakeServer> {
  const server = createLibraryServer({ drafts });
  await renderApp('/template/day-off');
  await screen.findByText('Ask for a day off');
  return server;
}

async function getSyncedDraft(server: FakeServer): Promise<TemplateDraft | undefined> {
  await advanceTime(SYNC_TIMEOUT_MS);
  return server.state.drafts[0];
}

async function checkTiles(...labels: string[]): Promise<void> {
  for (const label of [...labels, 'Check']) await press(label);
}

async function typeAnswer(text: string): Promise<void> {
  await press('Type');
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
}

describe('tiles', () => {
  test('a correct sentence is saved with its field marker', async () => {
    const server = await openTemplate();

    await checkTiles('Hi', 'Maya');

    expect(await getSyncedDraft(server)).toMatchObject({ sentences: ['Hi {manager},'], done: false });
  });

  test('a wrong sentence points at its first wrong word', async () => {
    await openTemplate(createDraft(1));

    await checkTiles("I'll", 'away', 'be');

    expect(screen.getByText("Word 2 doesn't fit here: “away”")).toBeVisible();
  });

  test('an incomplete sentence asks for more', async () => {
    await openTemplate();

    await checkTiles('Hi');

    expect(screen.getByText(/Good so far/)).toBeVisible();
  });

  test('the solution appears after the second miss', async () => {
    await openTemplate();
    await checkTiles('Mister');
    expect(screen.queryByText(/One way to say it/)).toBeNull();

    await press('Check');

    expect(screen.getByText('One way to say it: Hi Maya,')).toBeVisible();
  });

  test('the sign-off completes the draft', async () => {
    const server = await openTemplate(createDraft(3));

    await checkTiles('Best');

    expect(await getSyncedDraft(server)).toMatchObject({ done: true });
  });

  test('offline, a sentence is saved on the phone', async () => {
    await setOnline(await openTemplate(), false);

    await checkTiles('Hi', 'Maya');

    expect(screen.getByLabelText('Saved on this phone')).toBeVisible();
  });
});

describe('typing', () => {
  test('a listed rewording joins the document in its clean form', async () => {
    await openTemplate();
    await typeAnswer('ｈｅｌｌｏ   MAYA');

    await press('Check');

    expect(screen.getByText('Hello Maya,')).toBeVisible();
  });

  test("a field's chip appends its value", async () => {
    await openTemplate(createDraft(0, { fields: FIELDS }));
    await typeAnswer('Hi');

    await press('Ms. Sato');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Hi Ms. Sato');
  });

  test('overlong text is refused with its length', async () => {
    await openTemplate(createDraft(1));

    await typeAnswer('a'.repeat(301));

    expect(screen.getByText(/301 characters, and the limit is 300/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  test('leaving with unchecked text asks first', async () => {
    await openTemplate();
    await typeAnswer('Hi');

    await press('Back');

    expect(screen.getByText('Leave this sentence?')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('a value is saved when its field loses the focus', async () => {
    const server = await openTemplate();
    await press('Edit your details');
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Ana');

    fireEvent(screen.getByLabelText('Your name'), 'blur');

    expect((await getSyncedDraft(server))?.fields).toEqual({ sender: 'Ana' });
  });

  test('an overlong value shows an error beside its field', async () => {
    await openTemplate();
    await press('Edit your details');

    fireEvent.changeText(screen.getByLabelText('Your name'), 'a'.repeat(81));

    expect(screen.getByText(/81 characters, and the limit is 80/)).toBeOnTheScreen();
  });

  test('a number of 1 shows an error beside its field', async () => {
    const fields = [{ id: 'number', label: createTitle('Number'), example: '25' }];
    createLibraryServer().routes['GET /templates/day-off'] = () => ({ ...createTemplate(), fields });
    await renderApp('/template/day-off');
    await press('Edit your details');

    fireEvent.changeText(screen.getByLabelText('Number'), '1');

    expect(screen.getByText('Enter 2 or more. This sentence uses the plural.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('closing with an overlong value keeps the saved one and saves the others', async () => {
    const server = await openTemplate(createDraft(4, { fields: FIELDS }));
    await press('Edit your details');
    fireEvent.changeText(screen.getByLabelText('Your name'), 'a'.repeat(81));
    fireEvent.changeText(screen.getByLabelText('Date'), 'June 9');

    await press('Dismiss');

    expect((await getSyncedDraft(server))?.fields).toEqual({ ...FIELDS, date: 'June 9' });
  });
});

describe('finished document', () => {
  test("is copied with the learner's values as typed", async () => {
    await openTemplate(createDraft(4, { fields: { ...FIELDS, manager: '{sender} $&' } }));

    await press('Copy message');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
      "Hi {sender} $&,\n\nI'll be away on May 2. Thank you.\n\nBest,\nAna",
    );
  });

  test('has blanks, never examples, for missing values', async () => {
    await openTemplate(createDraft(4));

    await press('Copy with blanks');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
      "Hi [Your manager],\n\nI'll be away on [Date]. Thank you.\n\nBest,\n[Your name]",
    );
  });

  test('has a subject that is copied by itself', async () => {
    await openTemplate(createDraft(4, { fields: FIELDS }));

    await press('Copy subject');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Leave on May 2');
  });

  test('reports a clipboard failure', async () => {
    jest.mocked(Clipboard.setStringAsync).mockRejectedValueOnce(new Error('The clipboard is unavailable.'));
    await openTemplate(createDraft(4, { fields: FIELDS }));

    await press('Copy message');

    expect(screen.getByText(/couldn't copy/)).toBeOnTheScreen();
  });

  test('a reset clears the sentences and keeps the fields', async () => {
    const server = await openTemplate(createDraft(4, { fields: FIELDS }));

    await press('Write it again');
    await press('Clear and start again');

    expect(await getSyncedDraft(server)).toMatchObject({ sentences: [], done: false, fields: FIELDS });
  });
});
