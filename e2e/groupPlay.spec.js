import { openGroupPlay, setUpTeams, spinForTeam, writeTeamAnswer } from './support/groupPlaySteps';
import { expect, test } from './support/test';

const TEAM_NAMES = ['Window table', 'Herons', 'Foxes', 'Beetles', 'Wrens', 'Badgers', 'Newts'];

test('a lesson with seven teams', async ({ app, page }) => {
  test.slow();
  await page.clock.install();
  await app.launch();

  await test.step('name the teams, spin for two and deal the rest', async () => {
    await setUpTeams(app, 7);
    await app.fillField('Name of team 1', 'Window table');
    await app.pressButton('Deal the habits');
    await spinForTeam(app, 'Herons to spin');
    await spinForTeam(app, 'Foxes to spin');
    await app.pressButton('Deal all');
  });

  await test.step('the timer runs on through a restart', async () => {
    await app.pressButton('Start timer');
    await page.clock.fastForward('02:01');
    await app.relaunch();
    await openGroupPlay(app);
    await app.pressButton('Resume game');
    await expect(page.getByRole('timer')).toHaveText(/Time left[12]:\d\d/);

    await page.clock.fastForward('03:00');
    await expect(app.getText('Time’s up')).toBeVisible();
  });

  await test.step('record the answers and the debrief', async () => {
    for (const teamName of TEAM_NAMES) {
      await writeTeamAnswer(app, teamName, `Answer from ${teamName}`);
    }
    await app.pressButton('Finish and debrief');
    await app.fillField('Debrief notes', 'Nobody mentioned the beavers.');
    await app.pressButton('Save');
  });

  await test.step('reopen the debrief after a restart and share it', async () => {
    await app.relaunch();
    await openGroupPlay(app);
    await app.pressButton(/7 teams/);
    await app.pressButton('Share debrief');
  });

  const [{ message }] = await app.getShareRequests();
  const teams = [...message.matchAll(/^(?<name>.+): (?<habit>.+)\n(?<answer>.+)$/gm)].map(
    match => match.groups,
  );
  expect(teams.map(team => team.name)).toEqual(TEAM_NAMES);
  expect(teams.map(team => team.answer)).toEqual(TEAM_NAMES.map(name => `Answer from ${name}`));
  expect(new Set(teams.map(team => team.habit)).size).toBe(7);
  expect(message).toContain('Nobody mentioned the beavers.');
});
