export function openNotes(app) {
  return app.pressButton(/^Notes/);
}

export async function searchNotes(app, query) {
  await openNotes(app);
  await app.fillField('Search notes', query);
}

export async function startNote(app) {
  await openNotes(app);
  await app.pressButton('New note');
  await app.pressButton('Follow the loop');
}
