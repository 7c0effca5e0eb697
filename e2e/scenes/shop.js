export const scenes = [
  { name: 'shop-list', prepare: app => app.pressButton(/^Shop/) },
  {
    name: 'shop-offline',
    parameters: { offline: 1 },
    async prepare(app) {
      await app.pressButton(/^Shop/);
      await app.getText(/The pictures are our own drawings/).scrollIntoViewIfNeeded();
      await app.getByRole('link', /The Iceberg Wall Poster/).click();
    },
  },
  {
    name: 'shop-not-opened',
    async prepare(app) {
      await app.page.evaluate(() => {
        window.services.linking.openUrl = () => Promise.reject(new Error('No Activity found'));
      });
      await app.pressButton(/^Shop/);
      await app.getByRole('link', /Thinking: The Cards/).click();
    },
  },
];
