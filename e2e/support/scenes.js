import fs from 'node:fs';
import path from 'node:path';

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');
const QUIET_PERIOD_MS = 200;

/**
 * Every screen and state, for screenshots and accessibility checks. Each file in e2e/scenes exports
 * `scenes`, an array of `{ name, parameters, prepare(app) }`.
 */
export const SCENES = fs
  .readdirSync(SCENE_DIRECTORY)
  .flatMap(fileName => require(path.join(SCENE_DIRECTORY, fileName)).scenes);

// Animations and image loads both change the DOM, so a quiet DOM is a settled screen.
function waitForStableScreen(page) {
  return page.evaluate(
    quietPeriodMs =>
      new Promise(resolve => {
        let timer = setTimeout(resolve, quietPeriodMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, { attributes: true, childList: true, subtree: true });
      }),
    QUIET_PERIOD_MS,
  );
}

/** Opens `scene`, then awaits `inspectScreen(colorScheme)` in the light and the dark theme. */
export async function visitScene(app, scene, inspectScreen) {
  await app.launch({ persist: 0, ...scene.parameters });
  await scene.prepare?.(app);
  for (const colorScheme of ['light', 'dark']) {
    await app.page.emulateMedia({ colorScheme });
    await waitForStableScreen(app.page);
    await inspectScreen(colorScheme);
  }
}
