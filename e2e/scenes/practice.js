async function openMostPractisedHabit(app) {
  await app.pressButton('Progress');
  await app
    .getButton(/, (not )?practised/)
    .first()
    .click();
}

function createRecordsScene(fixture, kindLabel) {
  return {
    name: `practice-records-${fixture}`,
    parameters: { fixture },
    async prepare(app) {
      await openMostPractisedHabit(app);
      await app.selectOption(kindLabel);
      await app.getByRole('heading', 'Your practice').evaluate(heading => heading.scrollIntoView());
    },
  };
}

export const scenes = [
  { name: 'practice-guide', prepare: openMostPractisedHabit },
  createRecordsScene('empty', /^Notes/),
  createRecordsScene('single', /^Maps/),
  createRecordsScene('large', /^Notes/),
];
