import fc from 'fast-check';
import { createTestApp } from '../../test/createTestApp';
import { buildNote } from '../../test/noteRecords';
import { buildTimestamps } from '../../test/records';
import { HABIT_IDS } from '../domain/habitIds';
import { saveDraft } from './drafts';
import {
  countNotesByHabit,
  deleteNote,
  getLatestNoteVersion,
  getNote,
  listNotes,
  saveNote,
  saveNoteOrDraft,
} from './notes';

let database;
let content;

function readNotes(overrides) {
  return listNotes(database, {
    habitIds: HABIT_IDS,
    habitTitlesById: content.habitTitlesById,
    query: '',
    limit: 50,
    offset: 0,
    ...overrides,
  });
}

function readNoteIds(overrides) {
  return readNotes(overrides).map(note => note.id);
}

beforeEach(async () => {
  ({ database, content } = await createTestApp());
});

test('lists notes in habit order, then by latest edit', () => {
  const saveOnDay = (id, habitId, day) =>
    saveNote(
      database,
      buildNote({ id, habitId }),
      buildTimestamps(`2027-01-0${day}T09:00:00.000Z`),
    );
  saveOnDay('habit-12', 'accumulations', 3);
  saveOnDay('habit-3-newer', 'structure', 2);
  saveOnDay('habit-3-older', 'structure', 1);

  expect(readNoteIds()).toEqual(['habit-3-newer', 'habit-3-older', 'habit-12']);
});

test('any page equals the same slice of the whole list', () => {
  for (let index = 0; index < 40; index += 1) {
    const body = ['', 'odd', 'even'][index % 3];
    const habitId = HABIT_IDS[index ** 2 % HABIT_IDS.length];
    saveNoteOrDraft(database, buildNote({ id: `note-${index}`, habitId, body }));
  }
  const pageArbitrary = fc.record({
    query: fc.constantFrom('', 'odd'),
    offset: fc.nat(45),
    limit: fc.integer({ min: 1, max: 20 }),
  });

  fc.assert(
    fc.property(pageArbitrary, ({ query, offset, limit }) => {
      const expectedIds = readNoteIds({ query }).slice(offset, offset + limit);
      expect(readNoteIds({ query, offset, limit })).toEqual(expectedIds);
    }),
  );
});

test.each([
  ['"cafe" finds "Café"', 'cafe', ['cafe']],
  ['"_" finds only underscores', '_', ['underscore']],
  ['"%" finds only percent signs', '%', ['cafe']],
  ['part of a title matches', 'NAMI', ['underscore']],
  ['the habit title matches', 'delays', ['underscore']],
  ['every term must match', 'cafe naming', []],
  ['a draft matches', 'resume', ['draft']],
  ['SQL is literal', "' OR 1=1 --", []],
])('in a search, %s', (_description, query, expectedIds) => {
  [
    buildNote({ id: 'cafe', body: 'The Café is 100% full' }),
    buildNote({ id: 'underscore', habitId: 'delays', title: 'Naming', body: 'row_count' }),
    buildNote({ id: 'draft', title: 'Résumé', body: '' }),
  ].forEach(note => saveNoteOrDraft(database, note));

  expect(readNoteIds({ query })).toEqual(expectedIds);
});

test('lists only the beginning of a long body', () => {
  saveNote(database, buildNote({ body: 'a'.repeat(10000) }));

  expect(readNotes()[0].body).toHaveLength(400);
});

test.each([
  ['text at both limits', { title: '🌳'.repeat(80), body: ` ${'🌳'.repeat(10000)} ` }, false],
  ['a body without a title', { title: '' }, false],
  ['a title without a body', { body: ' ' }, true],
  ['a title over the limit', { title: 'a'.repeat(81) }, true],
  ['a body over the limit', { body: 'a'.repeat(10001) }, true],
])('chooses between a note and a draft for %s', (_description, overrides, expectedIsDraft) => {
  saveNoteOrDraft(database, buildNote(overrides));

  expect(readNotes()).toMatchObject([{ isDraft: expectedIsDraft }]);
});

test('any title is read back from a draft unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      const title = `"\\${text}'`;
      saveNoteOrDraft(database, buildNote({ title, body: '' }));
      expect(getLatestNoteVersion(database, 'note-1').title).toBe(title);
    }),
  );
});

test('does not store a blank note', () => {
  saveNoteOrDraft(database, buildNote({ title: ' ', body: '\n' }));

  expect(readNotes()).toEqual([]);
});

test('does not list the drafts of other editors', () => {
  saveDraft(database, { id: 'answer:round-1', value: { habitId: 'delays' } });

  expect(readNotes()).toEqual([]);
});

test('counts a draft that has no note', () => {
  saveNoteOrDraft(database, buildNote({ body: '' }));

  expect(countNotesByHabit(database)).toEqual({ 'feedback-loops': 1 });
});

describe('a note whose body was erased', () => {
  beforeEach(() => {
    saveNote(database, buildNote());
    saveNoteOrDraft(database, buildNote({ body: '' }));
  });

  test('is listed once, as its draft', () => {
    expect(readNotes()).toMatchObject([{ id: 'note-1', body: '', isDraft: true }]);
  });

  test('is counted once', () => {
    expect(countNotesByHabit(database)).toEqual({ 'feedback-loops': 1 });
  });

  test('keeps its last valid version', () => {
    expect(getNote(database, 'note-1').body).toBe('Tired, so I work slower.');
  });

  test('stops being a draft when it is valid again', () => {
    saveNoteOrDraft(database, buildNote({ body: 'Rested.' }));

    expect(readNotes()).toMatchObject([{ body: 'Rested.', isDraft: false }]);
  });

  test('returns to its last valid version when the title is erased too', () => {
    saveNoteOrDraft(database, buildNote({ title: '', body: '' }));

    expect(readNotes()).toMatchObject([{ title: 'Late nights', body: 'Tired, so I work slower.' }]);
  });

  test('is deleted together with its draft', () => {
    deleteNote(database, 'note-1');

    expect(getLatestNoteVersion(database, 'note-1')).toBeNull();
  });
});
