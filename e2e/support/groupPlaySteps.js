const INITIAL_TEAM_COUNT = 4;

export async function openGroupPlay(app) {
  await app.pressButton(/^Game/);
  await app.pressButton('Group play');
}

export async function openTeamSetup(app) {
  await openGroupPlay(app);
  await app.pressButton('New game');
  await app.selectOption('Science');
  await app.pressButton(/^Wolves return/);
}

/** Expects the default teams, which are offered while no game is saved. */
export async function setUpTeams(app, teamCount) {
  await openTeamSetup(app);
  const buttonName = teamCount > INITIAL_TEAM_COUNT ? 'Add a team' : 'Remove the last team';
  for (let index = 0; index < Math.abs(teamCount - INITIAL_TEAM_COUNT); index += 1) {
    await app.pressButton(buttonName);
  }
}

/** Spins, and waits for the heading that follows the landing. */
export async function spinForTeam(app, nextHeading) {
  await app.pressButton('Spin');
  await app.getByRole('heading', nextHeading).waitFor();
}

export async function dealAllHabits(app) {
  await app.pressButton('Deal the habits');
  await app.pressButton('Deal all');
}

export async function writeTeamAnswer(app, teamName, answer) {
  await app.pressButton(new RegExp(`^${teamName}`));
  await app.fillField('The team’s answer', answer);
  await app.pressButton('Done');
}
