import path from 'node:path';
import { PROJECT_DIRECTORY } from './support/previewConfig';
import { SCENES, visitScene } from './support/scenes';
import { test } from './support/test';

for (const scene of SCENES) {
  test(scene.name, async ({ app, page }, { project }) => {
    const outputDirectory = path.join(PROJECT_DIRECTORY, 'build/screenshots', project.name);
    await visitScene(app, scene, colorScheme =>
      page.screenshot({ path: path.join(outputDirectory, `${scene.name}-${colorScheme}.png`) }),
    );
  });
}
