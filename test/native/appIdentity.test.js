import { getGradleSetting, getKotlinSourcePath, RESOURCE_DIRECTORY } from './androidProject';
import { readJson, readPlist, readText, readXmlElements } from './projectFiles';
import { getBuildSetting } from './xcodeProject';

const { version } = readJson('package.json');
const { name: componentName, displayName } = readJson('app.json');

describe('Android', () => {
  test('has the version in package.json', () => {
    expect(getGradleSetting('versionName')).toBe(version);
  });

  test('has the display name in app.json', () => {
    const appName = readXmlElements(`${RESOURCE_DIRECTORY}/values/strings.xml`, 'string').find(
      element => element.getAttribute('name') === 'app_name',
    );

    expect(appName.textContent).toBe(displayName);
  });

  test('starts the component named in app.json', () => {
    expect(readText(getKotlinSourcePath('.MainActivity'))).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
  });
});

describe('iOS', () => {
  test('has the display name in app.json', () => {
    expect(readPlist('ios/Understory/Info.plist').CFBundleDisplayName).toBe(displayName);
  });

  test('starts the component named in app.json', () => {
    expect(readText('ios/Understory/SceneDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  describe.each(['Debug', 'Release'])('%s configuration', configurationName => {
    test('has the version in package.json', () => {
      expect(getBuildSetting(configurationName, 'MARKETING_VERSION')).toBe(version);
    });

    test('has the Android build number', () => {
      expect(getBuildSetting(configurationName, 'CURRENT_PROJECT_VERSION')).toBe(
        getGradleSetting('versionCode'),
      );
    });

    test('has the Android application id', () => {
      expect(getBuildSetting(configurationName, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(
        getGradleSetting('applicationId'),
      );
    });
  });
});
