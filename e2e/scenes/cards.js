async function openCard(app) {
  await app.pressButton(/^Cards/);
  await app.pressButton(/Follow the loop/);
}

export const scenes = [
  { name: 'cards-list', prepare: app => app.pressButton(/^Cards/) },
  { name: 'cards-front', prepare: openCard },
  {
    name: 'cards-back',
    async prepare(app) {
      await openCard(app);
      await app.pressButton(/Tap for questions/);
    },
  },
];
