import { buildIdea } from '../../test/buildIdea';

const MINIMAL_IDEA = buildIdea({
  imageKey: undefined,
  materials: [],
  source: { name: 'A lesson plan' },
});

/** Runs in the page. The preview assigns window.services before the app reads its content. */
function replaceBundledIdeas(ideas) {
  Object.defineProperty(window, 'services', {
    set({ fileSystem }) {
      const { readBundledText } = fileSystem;
      fileSystem.readBundledText = async name =>
        name === 'ideas.json' ? JSON.stringify(ideas) : readBundledText(name);
    },
  });
}

async function launchWithMinimalIdea(app) {
  await app.page.addInitScript(replaceBundledIdeas, [MINIMAL_IDEA]);
  await app.launch({ persist: 0 });
}

async function filterIdeas(app, habitTitle) {
  await app.pressButton(/^Ideas/);
  await app.selectOption(habitTitle);
}

async function openIdea(app, titlePattern = /Fill and drain a feeling/) {
  await app.pressButton(/^Ideas/);
  await app.pressButton(titlePattern);
}

async function openIdeaSection(app, heading) {
  await openIdea(app);
  await app.getByRole('heading', heading).evaluate(element => element.scrollIntoView());
}

export const scenes = [
  { name: 'ideas-list', prepare: app => app.pressButton(/^Ideas/) },
  { name: 'ideas-filtered', prepare: app => filterIdeas(app, 'Find the leverage') },
  {
    name: 'ideas-no-match',
    async prepare(app) {
      await launchWithMinimalIdea(app);
      await filterIdeas(app, 'See the whole');
    },
  },
  { name: 'ideas-detail', prepare: openIdea },
  { name: 'ideas-detail-steps', prepare: app => openIdeaSection(app, 'What you need') },
  { name: 'ideas-detail-source', prepare: app => openIdeaSection(app, 'Source') },
  {
    name: 'ideas-detail-minimal',
    async prepare(app) {
      await launchWithMinimalIdea(app);
      await openIdea(app, /Run a slow shower/);
    },
  },
];
