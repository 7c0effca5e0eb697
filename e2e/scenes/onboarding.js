const FRESH_INSTALL = { fixture: null };

export const scenes = [
  { name: 'onboarding-habits', parameters: FRESH_INSTALL },
  {
    name: 'onboarding-practice',
    parameters: FRESH_INSTALL,
    prepare: app => app.pressButton('Next'),
  },
  {
    name: 'onboarding-growth',
    parameters: FRESH_INSTALL,
    async prepare(app) {
      await app.pressButton('Next');
      await app.pressButton('Next');
    },
  },
];
