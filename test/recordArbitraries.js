import fc from 'fast-check';
import { FIELD_LIMITS } from '../src/constants/fieldLimits';
import { CHALLENGE_CONTEXTS } from '../src/domain/challengeContexts';
import { HABIT_IDS } from '../src/domain/habitIds';
import { isWithinLimit, sanitizeText } from '../src/domain/text';

const SPECIAL_SUBSTRINGS = [
  '👩🏽‍🏫',
  'مرحبا',
  '\u202Eשלום',
  '\n',
  '\r\n',
  '\u2028',
  '"',
  "'",
  '\\',
  '{{count}}',
];
const CARD_CENTRES = [0.2, 0.5, 0.8].flatMap(y => [0.25, 0.75].map(x => ({ x, y })));

const textUnit = fc.oneof(
  fc.constantFrom(...SPECIAL_SUBSTRINGS),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);
const habitId = fc.constantFrom(...HABIT_IDS);
const timestamp = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map(date => date.toISOString());

/** Generates text as the repositories store it, including text of the maximum length. */
function createTextArbitrary(limit) {
  const mixedText = fc
    .string({ unit: textUnit, minLength: limit.min })
    .map(sanitizeText)
    .filter(text => isWithinLimit(text, limit));
  return fc.oneof({ arbitrary: mixedText, weight: 9 }, fc.constant('🌱'.repeat(limit.max)));
}

function createRecordListArbitrary(...fieldArbitraries) {
  const commonFields = fc.record({ id: fc.uuid(), createdAt: timestamp, updatedAt: timestamp });
  const record = fc
    .tuple(commonFields, ...fieldArbitraries)
    .map(parts => Object.assign({}, ...parts));
  return fc.uniqueArray(record, { selector: ({ id }) => id, maxLength: 3 });
}

function createPositionArbitrary(cardHabitId, cardIndex) {
  const { x, y } = CARD_CENTRES[cardIndex];
  return fc.record({
    habitId: fc.constant(cardHabitId),
    x: fc.double({ min: x - 0.01, max: x + 0.01, noNaN: true }),
    y: fc.double({ min: y - 0.01, max: y + 0.01, noNaN: true }),
  });
}

function createLinksArbitrary(habitIds) {
  const link = fc
    .tuple(
      fc.shuffledSubarray(habitIds, { minLength: 2, maxLength: 2 }),
      createTextArbitrary(FIELD_LIMITS.linkLabel),
    )
    .map(([[fromHabitId, toHabitId], label]) => ({
      id: [fromHabitId, toHabitId].sort().join('-'),
      fromHabitId,
      toHabitId,
      label,
    }));
  return fc.uniqueArray(link, { selector: ({ id }) => id });
}

const mapFields = fc.shuffledSubarray(HABIT_IDS, { minLength: 6, maxLength: 6 }).chain(habitIds =>
  fc.record({
    title: createTextArbitrary(FIELD_LIMITS.mapTitle),
    positions: fc.tuple(...habitIds.map(createPositionArbitrary)),
    links: createLinksArbitrary(habitIds),
  }),
);

const teams = fc.uniqueArray(
  fc.record({
    name: createTextArbitrary(FIELD_LIMITS.teamName),
    habitId,
    answer: createTextArbitrary(FIELD_LIMITS.answer),
  }),
  { selector: team => team.habitId, minLength: 2, maxLength: 14 },
);

const sortColumns = fc
  .tuple(fc.shuffledSubarray(HABIT_IDS), fc.nat(HABIT_IDS.length))
  .map(([habitIds, leftCount]) => ({
    leftHabitIds: habitIds.slice(0, leftCount),
    rightHabitIds: habitIds.slice(leftCount),
  }));

const challengeText = createTextArbitrary(FIELD_LIMITS.challengeText);
const noteTitle = createTextArbitrary(FIELD_LIMITS.noteTitle);
const noteBody = createTextArbitrary(FIELD_LIMITS.noteBody);
const draftText = fc.oneof(
  fc.record({ title: noteTitle.filter(Boolean), body: fc.constant('') }),
  fc.record({
    title: noteTitle,
    body: noteBody.map(text => text + 'a'.repeat(FIELD_LIMITS.noteBody.max)),
  }),
);
const topicTitle = createTextArbitrary(FIELD_LIMITS.topicTitle);
const topicLabels = fc.record({
  leftLabel: createTextArbitrary(FIELD_LIMITS.topicLabel),
  rightLabel: createTextArbitrary(FIELD_LIMITS.topicLabel),
});

/** Generates the `records` of a backup. */
export const recordsArbitrary = fc.record({
  notes: createRecordListArbitrary(fc.record({ habitId, title: noteTitle, body: noteBody })),
  noteDrafts: createRecordListArbitrary(fc.record({ habitId }), draftText),
  challenges: createRecordListArbitrary(
    fc.record({ context: fc.constantFrom(...CHALLENGE_CONTEXTS), text: challengeText }),
  ),
  gameRounds: createRecordListArbitrary(
    fc.record({
      challengeId: fc.uuid(),
      challengeText,
      habitId,
      answer: createTextArbitrary(FIELD_LIMITS.answer),
    }),
  ),
  groupGames: createRecordListArbitrary(
    fc.record({ challengeText, debrief: createTextArbitrary(FIELD_LIMITS.debrief), teams }),
  ),
  sortTopics: createRecordListArbitrary(fc.record({ title: topicTitle }), topicLabels),
  sortSessions: createRecordListArbitrary(
    fc.record({ topicId: fc.uuid(), topicTitle }),
    topicLabels,
    sortColumns,
  ),
  maps: createRecordListArbitrary(mapFields),
});
