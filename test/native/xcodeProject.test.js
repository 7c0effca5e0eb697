import { hasFile, listFiles, listFontFileNames, readPlist, readXmlElements } from './projectFiles';
import {
  getBuildSetting,
  getFileType,
  getTargetId,
  listBuildPhasePaths,
  listReferencedPaths,
} from './xcodeProject';

const SCHEME_PATH = 'ios/Understory.xcodeproj/xcshareddata/xcschemes/Understory.xcscheme';

// `pod install` generates ios/Pods.
const committedPaths = listReferencedPaths().filter(filePath => !filePath.startsWith('ios/Pods/'));
const resourcePaths = listBuildPhasePaths('PBXResourcesBuildPhase');

test.each(committedPaths)('finds the referenced file %s', filePath => {
  expect(hasFile(filePath)).toBe(true);
});

test('compiles every Swift file', () => {
  const expectedPaths = listFiles('ios/Understory')
    .filter(fileName => fileName.endsWith('.swift'))
    .map(fileName => `ios/Understory/${fileName}`);

  expect(listBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(expectedPaths);
});

test.each(['content', 'ios/Understory/Images.xcassets', 'ios/Understory/PrivacyInfo.xcprivacy'])(
  'bundles %s',
  filePath => {
    expect(resourcePaths).toContain(filePath);
  },
);

test.each(listFontFileNames())('bundles the font %s', fileName => {
  expect(resourcePaths).toContain(`assets/fonts/${fileName}`);
});

test('bundles the launch storyboard named in Info.plist', () => {
  const { UILaunchStoryboardName } = readPlist('ios/Understory/Info.plist');

  expect(resourcePaths).toContain(`ios/Understory/${UILaunchStoryboardName}.storyboard`);
});

test('adds content as a folder reference, which preserves its subdirectories', () => {
  expect(getFileType('content')).toBe('folder');
});

test.each(['Debug', 'Release'])('builds %s for iPhone and iPad', configurationName => {
  expect(getBuildSetting(configurationName, 'TARGETED_DEVICE_FAMILY')).toBe('1,2');
});

test('refers only to the app target in the shared scheme', () => {
  const targetIds = readXmlElements(SCHEME_PATH, 'BuildableReference').map(reference =>
    reference.getAttribute('BlueprintIdentifier'),
  );

  expect(new Set(targetIds)).toEqual(new Set([getTargetId()]));
});
