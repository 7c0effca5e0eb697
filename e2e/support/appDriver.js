const DRAG_STEP_COUNT = 12;
const FLICK_DURATION_SECONDS = 0.1;
const LAUNCH_TIMEOUT_MS = 90_000;

/** `target` is a locator, or already a point. */
async function getCentre(target) {
  if ('x' in target) {
    return target;
  }
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drives the preview by role and name. A string name matches exactly; use a RegExp for a part. */
export function createAppDriver(page, { fontScale }) {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const waitForScreen = () => page.getByRole('main').waitFor({ timeout: LAUNCH_TIMEOUT_MS });

  async function startDrag(source, destination) {
    const [start, end] = [await getCentre(source), await getCentre(destination)];
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
  }

  return {
    page,
    getByRole,
    getButton: name => getByRole('button', name),
    getField: name => getByRole('textbox', name),
    getText: text => page.getByText(text, { exact: true }).filter({ visible: true }),
    pressButton: name => getByRole('button', name).click(),
    selectOption: name => getByRole('radio', name).click(),
    fillField: (name, text) => getByRole('textbox', name).fill(text),
    getShareRequests: () => page.evaluate(() => window.services.share.requests),

    /** Takes the preview's query parameters. `fixture: null` is a fresh install. */
    async launch(parameters) {
      const entries = Object.entries({ fixture: 'empty', fontScale, ...parameters });
      await page.goto(`/?${new URLSearchParams(entries.filter(([, value]) => value !== null))}`);
      await waitForScreen();
    },

    /** Kills the app and opens it again. */
    async relaunch() {
      await page.evaluate(() => window.preview.waitForPersistence());
      await page.reload();
      await waitForScreen();
    },

    /** Moves the pointer with its button held, and does not release it. */
    startDrag,

    /** A fast drag between two points. Explicit timestamps keep its velocity under CPU load. */
    async flickPointer(start, end) {
      const session = await page.context().newCDPSession(page);
      const eventTypes = [
        'mousePressed',
        ...Array(DRAG_STEP_COUNT).fill('mouseMoved'),
        'mouseReleased',
      ];
      const startSeconds = Date.now() / 1000;
      for (const [index, type] of eventTypes.entries()) {
        const progress = index / (eventTypes.length - 1);
        await session.send('Input.dispatchMouseEvent', {
          type,
          x: start.x + (end.x - start.x) * progress,
          y: start.y + (end.y - start.y) * progress,
          button: 'left',
          clickCount: 1,
          timestamp: startSeconds + FLICK_DURATION_SECONDS * progress,
        });
      }
    },

    async dragAndDrop(source, destination) {
      await startDrag(source, destination);
      await page.mouse.up();
    },
  };
}
