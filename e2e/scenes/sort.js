import {
  getCard,
  HABIT_TITLES,
  moveCards,
  openSortBoard,
  startLongPressDrag,
  typeNewTopic,
} from '../support/sortSteps';

const SAMPLE = { fixture: 'sample' };
const LONG_TOPIC = {
  title: 'Habits that the school council needs for the canteen review',
  leftLabel: 'We already do this often',
  rightLabel: 'Needs work',
};

const openAssessment = app => openSortBoard(app, 'Self-assessment');

async function startAssessment(app) {
  await openAssessment(app);
  await moveCards(app, HABIT_TITLES.slice(0, 3), 'left');
  await moveCards(app, HABIT_TITLES.slice(3, 4), 'right');
}

async function openHistory(app) {
  await openAssessment(app);
  await app.pressButton('Earlier sorts');
}

// The list mounts rows only as they approach the viewport.
async function scrollToCustomTopic(app) {
  await app.pressButton(/^Sort/);
  for (const name of [/^Habits I find/, /^Habits our team/, /^Edit topic/]) {
    await app.getButton(name).scrollIntoViewIfNeeded();
  }
}

async function editCustomTopic(app) {
  await scrollToCustomTopic(app);
  await app.pressButton(/^Edit topic/);
}

export const scenes = [
  { name: 'sort-topics-empty', prepare: app => app.pressButton(/^Sort/) },
  { name: 'sort-topics', parameters: SAMPLE, prepare: app => app.pressButton(/^Sort/) },
  { name: 'sort-topics-custom', parameters: SAMPLE, prepare: scrollToCustomTopic },
  { name: 'sort-board-empty', prepare: openAssessment },
  {
    name: 'sort-board-dragging',
    async prepare(app) {
      await startAssessment(app);
      await startLongPressDrag(app, 'Change your view', 'left');
    },
  },
  {
    name: 'sort-board-selected',
    async prepare(app) {
      await startAssessment(app);
      await getCard(app, 'Watch for patterns').click();
    },
  },
  { name: 'sort-board-complete', parameters: SAMPLE, prepare: openAssessment },
  {
    name: 'sort-board-questions',
    async prepare(app) {
      await openAssessment(app);
      await getCard(app, 'See the whole').click();
      await app.pressButton('Questions');
    },
  },
  {
    name: 'sort-board-not-saved',
    async prepare(app) {
      await startAssessment(app);
      await app.page.evaluate(() => window.services.setDatabaseFull(true));
      await app.pressButton('Save');
    },
  },
  {
    name: 'sort-board-long-labels',
    async prepare(app) {
      await typeNewTopic(app, LONG_TOPIC);
      await app.pressButton('Save');
      await moveCards(app, ['Test assumptions'], 'left');
      await moveCards(app, ['Mind what builds up'], 'right');
    },
  },
  { name: 'sort-history-empty', prepare: openHistory },
  { name: 'sort-history-single', parameters: { fixture: 'single' }, prepare: openHistory },
  { name: 'sort-history-large', parameters: { fixture: 'large' }, prepare: openHistory },
  {
    name: 'sort-session',
    parameters: SAMPLE,
    async prepare(app) {
      await openHistory(app);
      await app.pressButton(/Latest/);
    },
  },
  {
    name: 'sort-editor-invalid',
    prepare: app =>
      typeNewTopic(app, {
        title: `${LONG_TOPIC.title} in May`,
        leftLabel: 'Yes',
        rightLabel: 'yes',
      }),
  },
  { name: 'sort-editor', parameters: SAMPLE, prepare: editCustomTopic },
  {
    name: 'sort-editor-delete',
    parameters: SAMPLE,
    async prepare(app) {
      await editCustomTopic(app);
      await app.pressButton('Delete topic');
    },
  },
];
