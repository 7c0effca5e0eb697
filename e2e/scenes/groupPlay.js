import {
  dealAllHabits,
  openGroupPlay,
  openTeamSetup,
  setUpTeams,
  spinForTeam,
  writeTeamAnswer,
} from '../support/groupPlaySteps';

const ANSWER = 'Deer keep away from the river, so willows grow back and hold the banks.';

async function startDiscussion(app, teamCount) {
  await setUpTeams(app, teamCount);
  await dealAllHabits(app);
}

async function openPicker(app, contextLabel) {
  await openGroupPlay(app);
  await app.pressButton('New game');
  await app.selectOption(contextLabel);
}

export const scenes = [
  { name: 'group-list-empty', prepare: openGroupPlay },
  { name: 'group-list-single', parameters: { fixture: 'single' }, prepare: openGroupPlay },
  { name: 'group-list-large', parameters: { fixture: 'large' }, prepare: openGroupPlay },
  {
    name: 'group-list-in-progress',
    parameters: { fixture: 'sample', persist: null },
    async prepare(app) {
      await app.page.clock.install();
      await openTeamSetup(app);
      await dealAllHabits(app);
      await app.page.clock.fastForward('00:02');
      await app.relaunch();
      await openGroupPlay(app);
    },
  },
  { name: 'group-picker', prepare: app => openPicker(app, 'Science') },
  { name: 'group-picker-empty', prepare: app => openPicker(app, 'My challenges') },
  { name: 'group-setup', parameters: { fixture: 'sample' }, prepare: openTeamSetup },
  {
    name: 'group-setup-invalid',
    async prepare(app) {
      await openTeamSetup(app);
      await app.fillField('Name of team 2', 'otters');
      await app.fillField('Name of team 3', '');
      await app.fillField('Name of team 4', 'The table nearest to the window');
    },
  },
  {
    name: 'group-deal-start',
    async prepare(app) {
      await setUpTeams(app, 7);
      await app.pressButton('Deal the habits');
    },
  },
  {
    name: 'group-deal-result',
    async prepare(app) {
      await setUpTeams(app, 14);
      await app.pressButton('Deal the habits');
      await spinForTeam(app, 'Herons to spin');
      await spinForTeam(app, 'Foxes to spin');
    },
  },
  {
    name: 'group-deal-complete',
    async prepare(app) {
      await setUpTeams(app, 2);
      await app.pressButton('Deal the habits');
      await spinForTeam(app, 'Herons to spin');
      await spinForTeam(app, 'Ready to discuss');
    },
  },
  { name: 'group-discussion-2-teams', prepare: app => startDiscussion(app, 2) },
  {
    name: 'group-discussion-7-teams',
    async prepare(app) {
      await startDiscussion(app, 7);
      await writeTeamAnswer(app, 'Herons', ANSWER);
      await app.pressButton('Start timer');
    },
  },
  {
    name: 'group-discussion-14-teams',
    async prepare(app) {
      await app.page.clock.install();
      await setUpTeams(app, 14);
      await app.fillField('Name of team 3', 'The table nearest the window');
      await dealAllHabits(app);
      await app.pressButton('Start timer');
      await app.page.clock.fastForward('05:00');
    },
  },
  {
    name: 'group-answer',
    async prepare(app) {
      await startDiscussion(app, 4);
      await app.pressButton(/^Otters/);
      await app.fillField('The team’s answer', ANSWER);
    },
  },
  {
    name: 'group-debrief-unanswered',
    async prepare(app) {
      await startDiscussion(app, 2);
      await app.pressButton('Finish and debrief');
      await app.pressButton('Finish');
    },
  },
  {
    name: 'group-debrief',
    parameters: { fixture: 'sample' },
    async prepare(app) {
      await openGroupPlay(app);
      await app.pressButton(/^Yesterday/);
    },
  },
];
