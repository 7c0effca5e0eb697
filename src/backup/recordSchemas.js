import * as v from 'valibot';
import { FIELD_LIMITS } from '../constants/fieldLimits';
import { CHALLENGE_CONTEXTS } from '../domain/challengeContexts';
import { areDistinct } from '../domain/collections';
import { HABIT_IDS } from '../domain/habitIds';
import { isValidMap } from '../domain/mapValidation';
import { validateNote } from '../domain/note';
import { TEAM_COUNT } from '../domain/teams';
import { isWithinLimit } from '../domain/text';

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]+$/));
const habitIdSchema = v.picklist(HABIT_IDS);

// Timestamps are compared as text, so they must all be in UTC with milliseconds.
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.toDate(),
  v.transform(date => date.toISOString()),
);

function createTextSchema(limit) {
  return v.pipe(
    v.string(),
    v.check(text => isWithinLimit(text, limit)),
  );
}

function createRecordSchema(entries) {
  return v.object({
    id: idSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    ...entries,
  });
}

export const challengeSchema = createRecordSchema({
  context: v.picklist(CHALLENGE_CONTEXTS),
  text: createTextSchema(FIELD_LIMITS.challengeText),
});

export const gameRoundSchema = createRecordSchema({
  challengeId: idSchema,
  challengeText: v.string(),
  habitId: habitIdSchema,
  answer: createTextSchema(FIELD_LIMITS.answer),
});

export const noteSchema = createRecordSchema({
  habitId: habitIdSchema,
  title: createTextSchema(FIELD_LIMITS.noteTitle),
  body: createTextSchema(FIELD_LIMITS.noteBody),
});

// The Notes list labels each draft with the limit that its text is outside.
export const noteDraftSchema = v.pipe(
  createRecordSchema({ habitId: habitIdSchema, title: v.string(), body: v.string() }),
  v.check(draft => ![null, 'blank'].includes(validateNote(draft).problem)),
);

export const sortTopicSchema = createRecordSchema({
  title: createTextSchema(FIELD_LIMITS.topicTitle),
  leftLabel: createTextSchema(FIELD_LIMITS.topicLabel),
  rightLabel: createTextSchema(FIELD_LIMITS.topicLabel),
});

// The title and labels can be copies of a built-in topic's, to which no field limit applies.
export const sortSessionSchema = v.pipe(
  createRecordSchema({
    topicId: idSchema,
    topicTitle: v.string(),
    leftLabel: v.string(),
    rightLabel: v.string(),
    leftHabitIds: v.array(habitIdSchema),
    rightHabitIds: v.array(habitIdSchema),
  }),
  v.check(session => areDistinct([...session.leftHabitIds, ...session.rightHabitIds])),
);

export const mapSchema = v.pipe(
  createRecordSchema({
    title: createTextSchema(FIELD_LIMITS.mapTitle),
    positions: v.array(v.object({ habitId: habitIdSchema, x: v.number(), y: v.number() })),
    links: v.array(
      v.object({
        id: v.string(),
        fromHabitId: habitIdSchema,
        toHabitId: habitIdSchema,
        label: createTextSchema(FIELD_LIMITS.linkLabel),
      }),
    ),
  }),
  v.check(isValidMap),
);

export const groupGameSchema = createRecordSchema({
  challengeText: v.string(),
  debrief: createTextSchema(FIELD_LIMITS.debrief),
  teams: v.pipe(
    v.array(
      v.object({
        name: createTextSchema(FIELD_LIMITS.teamName),
        habitId: habitIdSchema,
        answer: createTextSchema(FIELD_LIMITS.answer),
      }),
    ),
    v.minLength(TEAM_COUNT.min),
    v.check(teams => areDistinct(teams.map(team => team.habitId))),
  ),
});
