import { hasFile, listFiles, readText } from './projectFiles';

const gradleSource = ['android', 'android/app']
  .flatMap(directory => listFiles(directory).map(fileName => `${directory}/${fileName}`))
  .filter(filePath => /\w\.gradle$/.test(filePath))
  .map(readText)
  .join('\n');

function listMatches(pattern) {
  return Array.from(new Set(Array.from(gradleSource.matchAll(pattern), ([, value]) => value)));
}

test('applies the asset and signing scripts', () => {
  expect(listMatches(/apply from: "(.+)"/g)).toEqual([
    'bundled-assets.gradle',
    'release-signing.gradle',
  ]);
});

test.each(listMatches(/apply from: "(.+)"/g))('finds the applied script %s', fileName => {
  expect(hasFile(`android/app/${fileName}`)).toBe(true);
});

test.each(listMatches(/"\.\.\/(.+?)"/g))('finds the referenced directory %s', directory => {
  expect(hasFile(directory)).toBe(true);
});

test('declares the Notifee Maven repository', () => {
  expect(gradleSource).toMatch(/maven \{.+@notifee\/react-native\/android\/libs/);
});

test('never refers to a debug signing key', () => {
  expect(gradleSource).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
});

test.each(listMatches(/"(UNDERSTORY_\w+)"/g))('documents the signing property %s', propertyName => {
  expect(readText('docs/release.md')).toContain(`${propertyName}=`);
});

test('commits no signing property', () => {
  expect(readText('android/gradle.properties')).not.toContain('UNDERSTORY_UPLOAD_');
});

test('enables edge-to-edge', () => {
  expect(readText('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});
