// Generates both native projects in a temporary directory and checks their permissions and autolinked modules.
// It needs no network and neither platform's SDK, and it compiles nothing.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { after, before, describe, test } = require('node:test');

const { AndroidConfig } = require('expo/config-plugins');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules'];
const ENGLISH_CAMERA_TEXT = 'Wanpan uses the camera to photograph pickup QR codes and your goods.';
const KOREAN_CAMERA_TEXT = '현장수령 QR 코드와 굿즈 사진을 찍을 때 카메라를 사용해요.';
const EXPECTED_IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wanpan-prebuild-'));

function runExpoTool(toolName, args, workingDirectory) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${toolName}`), ...args], {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function generateNativeProjects() {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  runExpoTool('cli', ['prebuild', '--no-install'], outputDirectory);
}

function runAutolinking(command, platform) {
  return JSON.parse(runExpoTool('autolinking', [command, '--platform', platform, '--json'], ROOT_DIRECTORY));
}

function listExpoModuleNames(platform) {
  return runAutolinking('resolve', platform).modules.map(({ packageName }) => packageName);
}

function listAndroidManifestPaths() {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(({ projects }) => projects);
  const otherProjects = Object.values(runAutolinking('react-native-config', 'android').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  return [{ sourceDir: path.join(outputDirectory, 'android/app') }, ...expoProjects, ...otherProjects]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** Merges the app's manifest with those of the linked libraries. Maven dependencies are known only to Gradle. */
async function listAndroidPermissions() {
  const documents = await Promise.all(listAndroidManifestPaths().map(AndroidConfig.Manifest.readAndroidManifestAsync));
  const entries = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map((element) => element.$);
  const permissions = new Set(entries.map((attributes) => attributes['android:name']));
  for (const attributes of entries) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions].sort();
}

/** Returns an object from each permission key to its text, as captured by the two groups of `entryPattern`. */
function readIosPermissionTexts(fileName, entryPattern) {
  const content = readFileSync(path.join(outputDirectory, 'ios/Wanpan', fileName), 'utf8');
  return Object.fromEntries([...content.matchAll(entryPattern)].map(([, key, text]) => [key, text]));
}

function readLocalizedPermissionTexts(language) {
  return readIosPermissionTexts(`Supporting/${language}.lproj/InfoPlist.strings`, /(\w+UsageDescription) = "(.+)";/g);
}

function assertIncludes(names, expectedName) {
  assert.ok(names.includes(expectedName), `Expected ${expectedName} among: ${names.join(', ')}`);
}

describe('native configuration', () => {
  before(generateNativeProjects);
  after(() => rmSync(outputDirectory, { recursive: true }));

  test('iOS declares the camera and the photo library, and no microphone', () => {
    const texts = readIosPermissionTexts('Info.plist', /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g);

    assert.deepEqual(Object.keys(texts).sort(), EXPECTED_IOS_PERMISSIONS);
  });

  test('iOS explains the camera in English', () => {
    assert.equal(readLocalizedPermissionTexts('en').NSCameraUsageDescription, ENGLISH_CAMERA_TEXT);
  });

  test('iOS explains the camera in Korean', () => {
    assert.equal(readLocalizedPermissionTexts('ko').NSCameraUsageDescription, KOREAN_CAMERA_TEXT);
  });

  test('iOS has a Korean text for every permission', () => {
    assert.deepEqual(Object.keys(readLocalizedPermissionTexts('ko')).sort(), EXPECTED_IOS_PERMISSIONS);
  });

  test('iOS links the billing module', () => {
    assertIncludes(listExpoModuleNames('apple'), 'store-billing');
  });

  test('Android requests only the permissions in use, and no microphone', async () => {
    assert.deepEqual(await listAndroidPermissions(), EXPECTED_ANDROID_PERMISSIONS);
  });

  test('Android links the billing module', () => {
    assertIncludes(listExpoModuleNames('android'), 'store-billing');
  });

  test('Android links expo-image-loader, without which decoding a QR photo never settles', () => {
    assertIncludes(listExpoModuleNames('android'), 'expo-image-loader');
  });
});
