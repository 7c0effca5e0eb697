import { listFontFileNames, readPlist, readText } from './projectFiles';

describe('Info.plist', () => {
  const infoPlist = readPlist('ios/Understory/Info.plist');

  test('declares one scene, handled by SceneDelegate', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
  });

  test('launches with the storyboard that Bootsplash shows', () => {
    expect(readText('ios/Understory/ReactNativeDelegate.swift')).toContain(
      `initWithStoryboard("${infoPlist.UILaunchStoryboardName}"`,
    );
  });

  test('registers every font', () => {
    expect(infoPlist.UIAppFonts).toEqual(listFontFileNames());
  });

  test('locks iPhone to portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  test('allows every iPad orientation', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toEqual([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('has purpose strings for the photo library only', () => {
    const purposeEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(purposeEntries)).toEqual({
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('Photos'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Photos'),
    });
  });

  test('keeps App Transport Security enabled', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('PrivacyInfo.xcprivacy', () => {
  const privacyManifest = readPlist('ios/Understory/PrivacyInfo.xcprivacy');

  test('declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  test('declares no collected data', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toEqual([]);
  });

  test.each([
    ['DiskSpace', 'E174.1'],
    ['FileTimestamp', 'C617.1'],
    ['SystemBootTime', '35F9.1'],
    ['UserDefaults', 'CA92.1'],
  ])('declares the %s API category with reason %s', (category, reason) => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
    });
  });
});
