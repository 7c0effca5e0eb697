import AxeBuilder from '@axe-core/playwright';
import { SCENES, visitScene } from './support/scenes';
import { expect, test } from './support/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch]';

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

function findSmallTargets(page) {
  return page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(
            element =>
              `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth} x ${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

for (const scene of SCENES) {
  test(`${scene.name} is accessible in both themes`, async ({ app, page }) => {
    await visitScene(app, scene, async colorScheme => {
      expect(await findAxeViolations(page), `${colorScheme} theme`).toEqual([]);
      expect(await findSmallTargets(page), `${colorScheme} theme`).toEqual([]);
    });
  });
}
