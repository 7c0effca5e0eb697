import { hasFile, listFiles, readJson, readXmlElements } from './projectFiles';
import { getBuildSetting } from './xcodeProject';

const CATALOG_DIRECTORY = 'ios/Understory/Images.xcassets';
const STORYBOARD_PATH = 'ios/Understory/BootSplash.storyboard';

const readContents = setName => readJson(`${CATALOG_DIRECTORY}/${setName}/Contents.json`);

const setNames = listFiles(CATALOG_DIRECTORY);
const colorSetNames = setNames.filter(setName => setName.endsWith('.colorset'));
const imagePaths = setNames
  .filter(setName => /\.(appiconset|imageset)$/.test(setName))
  .flatMap(setName => readContents(setName).images.map(({ filename }) => `${setName}/${filename}`));

test.each(imagePaths)('finds the referenced image %s', imagePath => {
  expect(hasFile(`${CATALOG_DIRECTORY}/${imagePath}`)).toBe(true);
});

test.each(colorSetNames)('has a dark variant in %s', setName => {
  expect(readContents(setName).colors).toContainEqual(
    expect.objectContaining({ appearances: [{ appearance: 'luminosity', value: 'dark' }] }),
  );
});

test.each([
  ['ASSETCATALOG_COMPILER_APPICON_NAME', 'appiconset'],
  ['ASSETCATALOG_COMPILER_GLOBAL_ACCENT_COLOR_NAME', 'colorset'],
])('contains the set named by %s', (settingName, extension) => {
  expect(setNames).toContain(`${getBuildSetting('Release', settingName)}.${extension}`);
});

test('contains the logo of the launch storyboard', () => {
  const [imageView] = readXmlElements(STORYBOARD_PATH, 'imageView');

  expect(setNames).toContain(`${imageView.getAttribute('image')}.imageset`);
});

test('contains the background colour of the launch storyboard', () => {
  const backgroundColor = readXmlElements(STORYBOARD_PATH, 'color').find(
    color => color.getAttribute('key') === 'backgroundColor',
  );

  expect(setNames).toContain(`${backgroundColor.getAttribute('name')}.colorset`);
});
