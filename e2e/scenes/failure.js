function createScene(name, userVersion) {
  return {
    name,
    parameters: { persist: 1 },
    async prepare(app) {
      await app.page.evaluate(
        version => window.services.openDatabase().execute(`PRAGMA user_version = ${version}`),
        userVersion,
      );
      await app.relaunch();
    },
  };
}

// At version 0 the first migration fails, because its tables already exist.
export const scenes = [createScene('failure-unreadable', 0), createScene('failure-newer', 999)];
