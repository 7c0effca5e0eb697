import { getKotlinSourcePath, MANIFEST_PATH } from './androidProject';
import { hasFile, readJson, readXmlElements } from './projectFiles';

const [application] = readXmlElements(MANIFEST_PATH, 'application');
const [activity] = readXmlElements(MANIFEST_PATH, 'activity');
const permissions = readXmlElements(MANIFEST_PATH, 'uses-permission');

const getName = element => element.getAttribute('android:name');
const isRemoved = element => element.getAttribute('tools:node') === 'remove';

test('requests only the permissions for content refresh, reminders and haptics', () => {
  expect(permissions.filter(permission => !isRemoved(permission)).map(getName)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ]);
});

test('requests or removes every permission in the source manifest of a dependency', () => {
  const mergedNames = Object.keys(readJson('package.json').dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(hasFile)
    .flatMap(manifestPath => readXmlElements(manifestPath, 'uses-permission'))
    .map(getName);

  expect(mergedNames).not.toHaveLength(0);
  expect(permissions.map(getName)).toEqual(expect.arrayContaining(mergedNames));
});

test.each([
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.SCHEDULE_EXACT_ALARM',
])('removes %s, which the Notifee AAR merges', permissionName => {
  expect(permissions.filter(isRemoved).map(getName)).toContain(permissionName);
});

test('removes the Notifee foreground service', () => {
  const removedServices = readXmlElements(MANIFEST_PATH, 'service').filter(isRemoved);

  expect(removedServices.map(getName)).toEqual(['app.notifee.core.ForegroundService']);
});

test('disables cloud backup', () => {
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test('disables predictive back, which React Navigation does not support', () => {
  expect(application.getAttribute('android:enableOnBackInvokedCallback')).toBe('false');
});

test('launches with the splash theme', () => {
  expect(activity.getAttribute('android:theme')).toBe('@style/BootTheme');
});

test('declares no orientation, which would also lock tablets', () => {
  expect(activity.hasAttribute('android:screenOrientation')).toBe(false);
});

test.each([application, activity].map(getName))('has a source file for %s', className => {
  expect(hasFile(getKotlinSourcePath(className))).toBe(true);
});
