import { createDraft, createTemplate } from '@/test/library-factories';
import { addDays } from '@/test/state-factories';

import {
  cleanFieldValue,
  countCharacters,
  fillFields,
  findFieldError,
  getPersonalValues,
} from '../template-fields';

test.each(['$&', "$' $1 $$", '{date}', '{{date}}', '<b>Ana</b>'])(
  'the value %s is inserted as typed',
  (value) => {
    const values = new Map([
      ['manager', value],
      ['date', 'May 2'],
    ]);

    expect(fillFields('Hi {manager}, see you {date}.', values)).toBe(`Hi ${value}, see you May 2.`);
  },
);

test('a value that ends in a period does not double the final period', () => {
  expect(fillFields('Call at {time}.', new Map([['time', '3 p.m.']]))).toBe('Call at 3 p.m.');
});

test('a pasted line break becomes a space', () => {
  expect(cleanFieldValue(' Ana\r\nLima\n')).toBe('Ana Lima');
});

test('a character outside the BMP counts once', () => {
  expect(countCharacters('𠮷田')).toBe(2);
});

describe('findFieldError', () => {
  test.each(['1', '0', '01', '１', 'One'])('refuses the number %s', (value) => {
    expect(findFieldError('number', value)).toBe('countTooLow');
  });

  test.each(['2', '11', '1,000', '1.000', 'one hundred', ''])('accepts the number "%s"', (value) => {
    expect(findFieldError('number', value)).toBeUndefined();
  });

  test('accepts 1 in another field', () => {
    expect(findFieldError('reference', '1')).toBeUndefined();
  });
});

describe('getPersonalValues', () => {
  const otherDraft = createDraft(0, { templateId: 'other', fields: { sender: 'Ana', date: 'May 2' } });

  test("takes the learner's name from another draft, but not its date", () => {
    expect([...getPersonalValues(createTemplate(), [otherDraft])]).toEqual([['sender', 'Ana']]);
  });

  test('takes a shared value from the latest draft', () => {
    const latestDraft = createDraft(0, {
      templateId: 'latest',
      fields: { sender: 'Ana Lima' },
      updatedAt: addDays(0),
    });

    expect(getPersonalValues(createTemplate(), [otherDraft, latestDraft]).get('sender')).toBe('Ana Lima');
  });

  test('keeps a field empty that the learner cleared in this draft', () => {
    const ownDraft = createDraft(0, { fields: { sender: '' } });

    expect(getPersonalValues(createTemplate(), [otherDraft, ownDraft]).has('sender')).toBe(false);
  });
});
