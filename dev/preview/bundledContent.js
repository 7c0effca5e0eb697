const textByPath = import.meta.glob('../../content/**/*.json', {
  eager: true,
  import: 'default',
  query: '?raw',
});
const uriByPath = import.meta.glob(['../../content/**/*', '!**/*.json'], {
  eager: true,
  import: 'default',
  query: '?url',
});

function getBundledFile(filesByPath, name) {
  const file = filesByPath[`../../content/${name}`];
  if (file === undefined) {
    throw new Error(`ENOENT: no such bundled file, '${name}'`);
  }
  return file;
}

export const bundledContent = {
  async readText(name) {
    return getBundledFile(textByPath, name);
  },

  getUri(name) {
    return getBundledFile(uriByPath, name);
  },
};
