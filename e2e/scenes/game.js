import {
  openContext,
  openSavedAnswers,
  openScienceChallenge,
  pasteList,
  spinWheel,
  typeNewChallenge,
} from '../support/gameSteps';

const SAMPLE = { fixture: 'sample' };
const CHALLENGE_TEXT = 'The library is busiest in the week before exams and empty after. Why?';
const PASTED_LIST = [
  'Week 3',
  `1. ${CHALLENGE_TEXT}`,
  '2. 3 friends share one car, and it is always out of fuel. Why?',
  `3. ${CHALLENGE_TEXT}`,
].join('\n');

async function searchAnswers(app, query) {
  await openSavedAnswers(app);
  await app.fillField('Search answers', query);
}

export const scenes = [
  { name: 'game-setup', parameters: SAMPLE, prepare: app => openContext(app, 'Science') },
  { name: 'game-my-challenges-empty', prepare: app => openContext(app, 'My challenges') },
  {
    name: 'game-my-challenges',
    parameters: SAMPLE,
    prepare: app => openContext(app, 'My challenges'),
  },
  { name: 'game-editor-short', prepare: app => typeNewChallenge(app, 'Why') },
  {
    name: 'game-editor-over-limit',
    prepare: app => typeNewChallenge(app, `${CHALLENGE_TEXT} `.repeat(5)),
  },
  {
    name: 'game-editor-unsaved',
    async prepare(app) {
      await typeNewChallenge(app, CHALLENGE_TEXT);
      await app.pressButton('Back');
    },
  },
  {
    name: 'game-editor-not-saved',
    async prepare(app) {
      await typeNewChallenge(app, CHALLENGE_TEXT);
      await app.page.evaluate(() => window.services.setDatabaseFull(true));
      await app.pressButton('Save');
    },
  },
  { name: 'game-paste-empty', prepare: app => pasteList(app, '') },
  { name: 'game-paste-single', prepare: app => pasteList(app, CHALLENGE_TEXT) },
  { name: 'game-paste-skipped', prepare: app => pasteList(app, PASTED_LIST) },
  { name: 'game-paste-too-long', prepare: app => pasteList(app, 'Why is it so?\n'.repeat(1001)) },
  { name: 'game-spin', prepare: openScienceChallenge },
  {
    name: 'game-spin-result',
    async prepare(app) {
      await openScienceChallenge(app);
      await spinWheel(app);
    },
  },
  { name: 'game-answers-empty', prepare: openSavedAnswers },
  { name: 'game-answers', parameters: SAMPLE, prepare: openSavedAnswers },
  { name: 'game-answers-search', parameters: SAMPLE, prepare: app => searchAnswers(app, 'sympt') },
  {
    name: 'game-answers-no-match',
    parameters: SAMPLE,
    prepare: app => searchAnswers(app, 'zebra'),
  },
  {
    name: 'game-answer',
    parameters: SAMPLE,
    async prepare(app) {
      await openSavedAnswers(app);
      await app.pressButton(/Yesterday/);
    },
  },
  {
    name: 'game-answer-deleted',
    parameters: SAMPLE,
    async prepare(app) {
      await openSavedAnswers(app);
      await app.pressButton(/Yesterday/);
      await app.pressButton('Delete answer');
      await app.pressButton('Delete');
    },
  },
];
