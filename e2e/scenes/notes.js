import { openNotes, searchNotes, startNote } from '../support/noteSteps';

const SAMPLE = { fixture: 'sample' };
const TYPICAL = { fixture: 'typical' };
const BODY =
  'Tired, so I work slower, so I stay up later. The loop starts well before bedtime: it starts at three, when I put off the hard task.\n\nTry: hard task first, for one week.';

async function typeNote(app, { title = 'Late nights', body = BODY, expectedStatus = 'Saved' }) {
  await app.fillField('Title', title);
  await app.fillField('Note', body);
  await app.getText(expectedStatus).waitFor();
}

async function writeNote(app, options = {}) {
  await startNote(app);
  await typeNote(app, options);
}

async function writeNoteOnFullDisk(app) {
  await startNote(app);
  await app.page.evaluate(() => window.services.setDatabaseFull(true));
  await typeNote(app, { expectedStatus: 'Not saved' });
}

export const scenes = [
  { name: 'notes-empty', prepare: openNotes },
  { name: 'notes-list', parameters: SAMPLE, prepare: openNotes },
  {
    name: 'notes-list-filtered',
    parameters: TYPICAL,
    async prepare(app) {
      await openNotes(app);
      await app.selectOption('Allow for delays');
    },
  },
  {
    name: 'notes-list-draft',
    async prepare(app) {
      await writeNote(app);
      await app.pressButton('Back');
      await app.pressButton('Back');
      await writeNote(app, {
        title: 'Reading club',
        body: '',
        expectedStatus: 'Draft: needs some text',
      });
      await app.pressButton('Back');
    },
  },
  {
    name: 'notes-search',
    parameters: SAMPLE,
    async prepare(app) {
      await searchNotes(app, 'sympt');
      await app.getText('sympt').first().waitFor();
    },
  },
  {
    name: 'notes-no-match',
    parameters: TYPICAL,
    async prepare(app) {
      await searchNotes(app, 'zebra');
      await app.selectOption('See the whole');
    },
  },
  {
    name: 'notes-picker',
    async prepare(app) {
      await openNotes(app);
      await app.pressButton('New note');
    },
  },
  { name: 'notes-editor-new', prepare: startNote },
  {
    name: 'notes-editor-exercise',
    async prepare(app) {
      await app.pressButton(/^Cards/);
      await app.pressButton(/See the whole/);
      await app.pressButton('Practise');
      await app.pressButton('Start in a note');
    },
  },
  {
    name: 'notes-editor-saved',
    async prepare(app) {
      await writeNote(app);
      await app.pressButton(/Questions to ask/);
    },
  },
  {
    name: 'notes-editor-near-limit',
    prepare: app => writeNote(app, { body: `${BODY}\n\n`.repeat(56) }),
  },
  {
    name: 'notes-editor-over-limit',
    prepare: app =>
      writeNote(app, {
        title:
          'Why I keep staying up late, and the small change that I am going to try for one week',
        body: `${BODY}\n\n`.repeat(60),
        expectedStatus: 'Draft: needs a shorter title',
      }),
  },
  { name: 'notes-editor-not-saved', prepare: writeNoteOnFullDisk },
  {
    name: 'notes-editor-leave-not-saved',
    async prepare(app) {
      await writeNoteOnFullDisk(app);
      await app.pressButton('Back');
    },
  },
  {
    name: 'notes-editor-emptied',
    async prepare(app) {
      await writeNote(app);
      await typeNote(app, { title: '', body: '', expectedStatus: 'Your last saved text is kept' });
      await app.pressButton('Back');
    },
  },
  {
    name: 'notes-editor-delete',
    async prepare(app) {
      await writeNote(app);
      await app.pressButton('Delete note');
    },
  },
];
