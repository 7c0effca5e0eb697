// scripts/buildContent.mjs also loads this module, so relative imports need their extension.
import * as v from 'valibot';
import { BUILT_IN_CONTEXTS } from '../domain/challengeContexts.js';
import { areDistinct } from '../domain/collections.js';
import { HABIT_IDS } from '../domain/habitIds.js';
import { REMINDERS_TOPIC_ID, SELF_ASSESSMENT_TOPIC_ID } from '../domain/sortTopicIds.js';

const textSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('Text must not be empty'));
const idSchema = v.pipe(v.string(), v.regex(/^[a-z0-9-]+$/));
const positiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const httpsUrlSchema = v.pipe(
  v.string(),
  v.regex(
    /^https:\/\/[^\s/]\S*$/,
    ({ received }) => `Expected an https: URL but received ${received}`,
  ),
);
// isoDate() checks only the format, so it accepts 31 February.
const calendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(
    date => new Date(date).getUTCDate() === Number(date.slice(-2)),
    ({ received }) => `Date ${received} does not exist`,
  ),
);

const createRecordListSchema = entries =>
  v.pipe(
    v.array(v.object({ id: idSchema, ...entries })),
    v.checkItems(
      (record, index, records) => records.findIndex(({ id }) => id === record.id) === index,
      ({ input }) => `Duplicate id "${input.id}"`,
    ),
  );

const habitsSchema = v.pipe(
  createRecordListSchema({
    id: v.picklist(HABIT_IDS),
    order: positiveIntegerSchema,
    title: textSchema,
    summary: textSchema,
    imageKey: idSchema,
    color: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/i)),
    questions: v.pipe(v.array(textSchema), v.minLength(3), v.maxLength(6)),
    example: textSchema,
    exercise: textSchema,
  }),
  v.length(HABIT_IDS.length),
  v.sortItems((first, second) => first.order - second.order),
  v.check(
    habits => habits.every((habit, index) => habit.order === index + 1),
    `order must use each number from 1 to ${HABIT_IDS.length} once`,
  ),
);

const challengesSchema = v.pipe(
  createRecordListSchema({
    context: v.picklist(BUILT_IN_CONTEXTS),
    text: v.pipe(textSchema, v.minLength(10), v.maxLength(300)),
  }),
  v.check(
    challenges =>
      new Set(challenges.map(({ context }) => context)).size === BUILT_IN_CONTEXTS.length,
    `Each context needs at least one challenge: ${BUILT_IN_CONTEXTS.join(', ')}`,
  ),
);

// Stored sort sessions refer to these two topics by id, so content cannot rename or drop them.
const requireTopic = (id, kind) =>
  v.check(
    topics =>
      topics.some(topic => topic.id === id) &&
      topics.every(topic => (topic.id === id) === (topic.kind === kind)),
    `Exactly one topic must have kind "${kind}", and its id must be "${id}"`,
  );

const sortTopicsSchema = v.pipe(
  createRecordListSchema({
    kind: v.picklist(['selfAssessment', 'reminders', 'general']),
    title: textSchema,
    prompt: textSchema,
    leftLabel: textSchema,
    rightLabel: textSchema,
  }),
  requireTopic(SELF_ASSESSMENT_TOPIC_ID, 'selfAssessment'),
  requireTopic(REMINDERS_TOPIC_ID, 'reminders'),
);

const ideasSchema = createRecordListSchema({
  title: textSchema,
  setting: textSchema,
  audience: textSchema,
  durationMinutes: positiveIntegerSchema,
  materials: v.array(textSchema),
  body: textSchema,
  steps: v.pipe(v.array(textSchema), v.nonEmpty()),
  imageKey: v.optional(idSchema),
  habitIds: v.pipe(
    v.array(v.picklist(HABIT_IDS)),
    v.nonEmpty(),
    v.check(areDistinct, 'Habit ids must be unique'),
  ),
  source: v.object({ name: textSchema, url: v.optional(httpsUrlSchema) }),
  publishedAt: calendarDateSchema,
});

const sortBySortOrder = v.sortItems((first, second) => first.sortOrder - second.sortOrder);

const productsSchema = v.pipe(
  createRecordListSchema({
    name: textSchema,
    maker: textSchema,
    description: textSchema,
    imageKey: idSchema,
    externalUrl: httpsUrlSchema,
    sortOrder: positiveIntegerSchema,
  }),
  sortBySortOrder,
);

const supportSchema = v.object({
  contactEmail: v.pipe(v.string(), v.email()),
  pages: v.pipe(
    createRecordListSchema({
      title: textSchema,
      body: textSchema,
      sortOrder: positiveIntegerSchema,
    }),
    sortBySortOrder,
  ),
  faq: createRecordListSchema({ question: textSchema, answer: textSchema }),
});

/** The JSON documents of a content version, keyed by their property on the loaded content. */
export const CONTENT_DOCUMENTS = {
  habits: { fileName: 'habits.json', schema: habitsSchema },
  challenges: { fileName: 'challenges.json', schema: challengesSchema },
  sortTopics: { fileName: 'sort-topics.json', schema: sortTopicsSchema },
  ideas: { fileName: 'ideas.json', schema: ideasSchema },
  products: { fileName: 'products.json', schema: productsSchema },
  support: { fileName: 'support.json', schema: supportSchema },
};
