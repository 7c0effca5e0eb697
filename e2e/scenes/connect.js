import {
  drawDensestMap,
  drawTypicalMap,
  getCanvasPoint,
  getCard,
  killInBackground,
  LONGEST_LABEL,
  LONGEST_TITLE,
  openExport,
  openMaps,
  pickHabits,
  startMap,
  tapCards,
} from '../support/connectSteps';

const SAMPLE = { fixture: 'sample' };

async function openSampleMap(app) {
  await openMaps(app);
  await app.pressButton(/Yesterday/);
}

async function typeLabel(app, label) {
  await startMap(app);
  await tapCards(app, 5, 1);
  await tapCards(app, 5, 1);
  await app.fillField('Label', label);
}

export const scenes = [
  { name: 'connect-maps-empty', prepare: openMaps },
  { name: 'connect-maps', parameters: SAMPLE, prepare: openMaps },
  {
    name: 'connect-maps-unsaved',
    parameters: { ...SAMPLE, persist: 1 },
    async prepare(app) {
      await startMap(app, '');
      await killInBackground(app);
      await openMaps(app);
    },
  },
  { name: 'connect-picker', prepare: app => pickHabits(app, 5) },
  {
    name: 'connect-picker-limit',
    async prepare(app) {
      await pickHabits(app, 6);
      await app.getByRole('checkbox', 'See the whole').click();
    },
  },
  { name: 'connect-canvas-new', prepare: app => startMap(app, '') },
  { name: 'connect-canvas-typical', prepare: drawTypicalMap },
  { name: 'connect-canvas-densest', prepare: drawDensestMap },
  {
    name: 'connect-canvas-title-over-limit',
    prepare: app => startMap(app, `${LONGEST_TITLE} Why?`),
  },
  {
    name: 'connect-canvas-linking',
    async prepare(app) {
      await startMap(app);
      await app.startDrag(getCard(app, 5), getCard(app, 1));
    },
  },
  {
    name: 'connect-canvas-moving',
    async prepare(app) {
      await startMap(app);
      await tapCards(app, 0, 4);
      await app.selectOption('Move');
      await app.startDrag(getCard(app, 0), await getCanvasPoint(app, { x: 0.53, y: 0.42 }));
    },
  },
  {
    name: 'connect-canvas-no-links',
    async prepare(app) {
      await startMap(app);
      await app.pressButton('Save');
    },
  },
  {
    name: 'connect-canvas-not-saved',
    parameters: SAMPLE,
    async prepare(app) {
      await openSampleMap(app);
      await app.page.evaluate(() => window.services.setDatabaseFull(true));
      await app.fillField('Map title', 'The lunch queue');
      await app.pressButton('Save');
    },
  },
  { name: 'connect-link-sheet', prepare: app => typeLabel(app, 'takes weeks') },
  {
    name: 'connect-link-sheet-over-limit',
    prepare: app => typeLabel(app, `${LONGEST_LABEL} still`),
  },
  {
    name: 'connect-links',
    parameters: SAMPLE,
    async prepare(app) {
      await openSampleMap(app);
      // A wide window always shows the list, and its last option is Move.
      await app.page.getByRole('radio').last().click();
    },
  },
  {
    name: 'connect-links-empty',
    async prepare(app) {
      await startMap(app);
      await app.page.getByRole('radio').last().click();
    },
  },
  {
    name: 'connect-export',
    parameters: SAMPLE,
    async prepare(app) {
      await openSampleMap(app);
      await openExport(app);
    },
  },
];
