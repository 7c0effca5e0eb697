import fs from 'node:fs/promises';

/** Presses the button that saves a backup, and returns the file as `{ name, text }`. */
export async function downloadBackup(app, buttonName = /^Save a backup/) {
  const downloadPromise = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    text: await fs.readFile(await download.path(), 'utf8'),
  };
}

/** Starts on Settings, and ends on the preview or the refusal. */
export async function chooseBackup(app, { name, text }) {
  await app.pressButton('Restore a backup');
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  const chooser = await chooserPromise;
  await chooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
  await app.getButton('Choose another file').waitFor();
}

export async function confirmRestore(app) {
  await app.pressButton('Restore');
  await app.getText('Backup restored').waitFor();
}
