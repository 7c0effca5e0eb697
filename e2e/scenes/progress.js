export const scenes = ['empty', 'single', 'sample', 'large'].map(fixture => ({
  name: `progress-${fixture}`,
  parameters: { fixture },
  prepare: app => app.pressButton('Progress'),
}));
