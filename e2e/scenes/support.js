async function pressSupportButton(app, name) {
  await app.pressButton(/^Support/);
  await app.pressButton(name);
}

export const scenes = [
  { name: 'support-list', prepare: app => app.pressButton(/^Support/) },
  {
    name: 'support-answer',
    async prepare(app) {
      await pressSupportButton(app, 'Do you sell the things in Shop?');
      await app.getText(/^Still stuck/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'support-no-mail-app',
    async prepare(app) {
      await app.page.evaluate(() => window.services.linking.setMailAppInstalled(false));
      await pressSupportButton(app, 'Contact us');
    },
  },
  { name: 'support-page', prepare: app => pressSupportButton(app, 'About Understory') },
  {
    name: 'support-page-end',
    async prepare(app) {
      await pressSupportButton(app, 'Credits and licences');
      await app.getButton('Privacy').scrollIntoViewIfNeeded();
    },
  },
];
