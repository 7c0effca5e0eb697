/** A ContentSource that serves `files`, a Map from name to Buffer, and records each request. */
export function createFakeContentSource(files) {
  const requestedNames = [];
  const delaysByName = new Map();
  const failingNames = new Set();
  const corruptNames = new Set();

  async function readFile(name) {
    requestedNames.push(name);
    await delaysByName.get(name);
    if (failingNames.has(name) || !files.has(name)) {
      throw new Error(`${name}: request failed`);
    }
    const bytes = files.get(name);
    return corruptNames.has(name) ? bytes.subarray(0, Math.floor(bytes.length / 2)) : bytes;
  }

  return {
    requestedNames,

    async getManifest() {
      return JSON.parse(await readFile('manifest.json'));
    },

    async getFile(name) {
      return new Uint8Array(await readFile(name));
    },

    /** Holds the response for `name` until the returned function is called. */
    delayFile(name) {
      let releaseResponse;
      delaysByName.set(
        name,
        new Promise(resolve => {
          releaseResponse = resolve;
        }),
      );
      return releaseResponse;
    },

    failFile(name) {
      failingNames.add(name);
    },

    /** Serves only the first half of `name`. */
    corruptFile(name) {
      corruptNames.add(name);
    },
  };
}
