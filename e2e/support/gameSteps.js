export async function openContext(app, contextLabel) {
  await app.pressButton(/^Game/);
  await app.selectOption(contextLabel);
}

export async function openScienceChallenge(app) {
  await openContext(app, 'Science');
  await app.pressButton(/^Wolves return/);
}

/** Waits for the wheel to land and returns the habit's title. */
export async function getSpinResult(app) {
  await app.getButton('Save answer').waitFor();
  return app.page.getByRole('heading', { level: 2 }).textContent();
}

export async function spinWheel(app) {
  await app.pressButton('Spin');
  return getSpinResult(app);
}

export async function openSavedAnswers(app) {
  await app.pressButton(/^Game/);
  await app.pressButton('Saved answers');
}

export async function typeNewChallenge(app, text) {
  await app.pressButton(/^Game/);
  await app.pressButton('New challenge');
  await app.fillField('Challenge', text);
}

export async function pasteList(app, text) {
  await openContext(app, 'My challenges');
  await app.pressButton('Paste a list');
  await app.fillField('Your list', text);
}
