import {listEntryNames, listFilesRecursively, readBytes, readPlist, readText} from './projectFiles';
import {displayName, name as appName} from '../../app.json';
import {dependencies, version} from '../../package.json';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readPlist('ios/Midmak/Info.plist');
const privacyManifest = readPlist('ios/Midmak/PrivacyInfo.xcprivacy');
const xcodeProject = readText('ios/Midmak.xcodeproj/project.pbxproj');
const sceneDelegate = readText('ios/Midmak/SceneDelegate.swift');
const fontFileNames = listEntryNames('assets/fonts').filter(name => name.endsWith('.ttf'));

const listApiCategories = manifest =>
  (manifest.NSPrivacyAccessedAPITypes ?? []).map(entry => entry.NSPrivacyAccessedAPIType);

describe('privacy', () => {
  test('has only the purpose string that linking Photos requires', () => {
    expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('declares that its encryption is exempt', () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test('does not expose the Documents directory', () => {
    expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });

  test('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('declares the API categories that the libraries declare', () => {
    const libraryCategories = Object.keys(dependencies)
      .flatMap(name => listFilesRecursively(`node_modules/${name}`))
      .filter(path => path.endsWith('/PrivacyInfo.xcprivacy'))
      .flatMap(path => listApiCategories(readPlist(path)));

    expect(new Set(listApiCategories(privacyManifest))).toEqual(new Set(libraryCategories));
  });

  test('covers the window when the scene becomes inactive', () => {
    expect(sceneDelegate).toMatch(/func sceneWillResignActive[^]*window\.addSubview\(cover\)/);
  });
});

describe('startup', () => {
  test('starts the component that index.js registers', () => {
    expect(sceneDelegate).toContain(`withModuleName: "${appName}"`);
  });

  test('forces RTL at launch', () => {
    expect(readText('ios/Midmak/AppDelegate.swift')).toContain('.forceRTL(true)');
  });

  test('has Arabic as its only localization', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDevelopmentRegion: 'ar',
      CFBundleLocalizations: ['ar'],
    });
  });

  test('is portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });
});

describe('build', () => {
  test('uses the display name from app.json', () => {
    expect(infoPlist.CFBundleDisplayName).toBe(displayName);
  });

  test('has the version from package.json in both configurations', () => {
    expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
  });

  test('lists every font in UIAppFonts', () => {
    expect(new Set(infoPlist.UIAppFonts)).toEqual(new Set(fontFileNames));
  });

  test.each([
    ...fontFileNames,
    'OFL.txt',
    'PrivacyInfo.xcprivacy',
    `${infoPlist.UILaunchStoryboardName}.storyboard`,
  ])('copies %s into the app bundle', fileName => {
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  });

  test('has an icon without an alpha channel, as the App Store requires', () => {
    const icon = readBytes('ios/Midmak/Images.xcassets/AppIcon.appiconset/AppIcon.png');

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});
