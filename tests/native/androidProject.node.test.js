import {
  findElements,
  listEntryNames,
  listFilesRecursively,
  readText,
  readXml,
} from './projectFiles';
import {displayName, name as appName} from '../../app.json';
import {dependencies} from '../../package.json';

const SOURCE_DIRECTORY = 'android/app/src';
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const MAIN_MANIFEST_PATH = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;

const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(`${SOURCE_DIRECTORY}/main/java/com/midmak/app/MainActivity.kt`);
const mainApplication = readText(`${SOURCE_DIRECTORY}/main/java/com/midmak/app/MainApplication.kt`);
const [application] = findElements(readXml(MAIN_MANIFEST_PATH), 'application');
const [activity] = findElements(application, 'activity');

const LIBRARY_MANIFEST_PATHS = [
  'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
  ...Object.keys(dependencies)
    .filter(name => listEntryNames(`node_modules/${name}`).includes('android'))
    .flatMap(name => listFilesRecursively(`node_modules/${name}/android`))
    .filter(path => /\/AndroidManifest\w*\.xml$/.test(path)),
];

const readPermissions = manifestPath =>
  ['uses-permission', 'uses-permission-sdk-23']
    .flatMap(tagName => findElements(readXml(manifestPath), tagName))
    .map(element => ({
      name: element.getAttribute('android:name'),
      isRemoval: element.getAttribute('tools:node') === 'remove',
    }));

// As in the manifest merger, the first manifest that names a permission decides its presence.
const listMergedPermissions = buildType => {
  const permissions = [
    `${SOURCE_DIRECTORY}/${buildType}/AndroidManifest.xml`,
    MAIN_MANIFEST_PATH,
    ...LIBRARY_MANIFEST_PATHS,
  ].flatMap(readPermissions);

  return permissions
    .filter(permission => permission === permissions.find(({name}) => name === permission.name))
    .filter(({isRemoval}) => !isRemoval)
    .map(({name}) => name);
};

describe('permissions', () => {
  test('the library manifests declare only the storage permission that the app removes', () => {
    expect(LIBRARY_MANIFEST_PATHS.flatMap(readPermissions).map(({name}) => name)).toEqual([
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the merged release manifest has no permission', () => {
    expect(listMergedPermissions('release')).toEqual([]);
  });

  test.each(['debug', 'debugOptimized'])('the %s manifest adds INTERNET for Metro', buildType => {
    expect(listMergedPermissions(buildType)).toEqual(['android.permission.INTERNET']);
  });
});

describe('privacy', () => {
  test('disables backup', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all app storage from %s', tagName => {
    const resourceName = application.getAttribute('android:dataExtractionRules').slice(1);
    const [rules] = findElements(readXml(`${RESOURCE_DIRECTORY}/${resourceName}.xml`), tagName);

    expect(findElements(rules, 'exclude').map(rule => rule.getAttribute('domain'))).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
  });

  test('disables the screenshot in Recents', () => {
    expect(mainActivity).toContain('setRecentsScreenshotEnabled(false)');
  });
});

describe('startup', () => {
  test('starts the component that index.js registers', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  test('declares RTL support', () => {
    expect(application.getAttribute('android:supportsRtl')).toBe('true');
  });

  test('forces RTL before React Native loads', () => {
    expect(mainApplication).toMatch(/forceRTL\(this, true\)\s+loadReactNative\(this\)/);
  });

  test.each(['RNScreensFragmentFactory()', 'RNBootSplash.init('])(
    'calls %s before super.onCreate',
    call => {
      expect(mainActivity.split('super.onCreate')[0]).toContain(call);
    },
  );

  test('is portrait', () => {
    expect(activity.getAttribute('android:screenOrientation')).toBe('portrait');
  });
});

describe('build', () => {
  test('uses the display name from app.json', () => {
    expect(readText(`${RESOURCE_DIRECTORY}/values/strings.xml`)).toContain(`>${displayName}<`);
  });

  test('reads versionName from package.json', () => {
    expect(buildScript).toContain('versionName packageJson.version');
  });

  test('packages the assets directory, which holds the fonts', () => {
    expect(buildScript).toContain('assets.srcDir "../../assets"');
  });

  test('signs a release with the release configuration', () => {
    expect(buildScript).toMatch(/release \{\s+signingConfig signingConfigs\.release\s/);
  });

  test('switches R8 with a property that gradle.properties defines', () => {
    const [, propertyName] = buildScript.match(/minifyEnabled (\w+)\.toBoolean\(\)/);

    expect(readText('android/gradle.properties')).toContain(`\n${propertyName}=`);
  });

  test.each(['com.margelo.nitro', 'android.print'])('keeps %s from R8', packageName => {
    expect(readText('android/app/proguard-rules.pro')).toContain(`-keep class ${packageName}.**`);
  });

  test('has no keystore but the debug one', () => {
    expect(listFilesRecursively('android').filter(path => /\.(jks|keystore)$/.test(path))).toEqual([
      'android/app/debug.keystore',
    ]);
  });

  test.each(['ic_launcher', 'ic_launcher_round'])('%s has a monochrome layer', iconName => {
    const icon = readXml(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${iconName}.xml`);

    expect(findElements(icon, 'monochrome')).toHaveLength(1);
  });
});
