import {listFilesRecursively, readText} from './projectFiles';

const APPLICATION_ID = 'com.midmak.app';
const TEMPLATE_NAME_PATTERN = /HelloWorld|Hello App|org\.reactjs/i;

test('Android uses the application id', () => {
  expect(readText('android/app/build.gradle')).toContain(`applicationId "${APPLICATION_ID}"`);
});

test('iOS uses the application id in both configurations', () => {
  const xcodeProject = readText('ios/Midmak.xcodeproj/project.pbxproj');

  expect(xcodeProject.match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = )[^;]+/g)).toEqual([
    APPLICATION_ID,
    APPLICATION_ID,
  ]);
});

test('no path or file in the native projects has a template name', () => {
  const paths = ['android', 'ios'].flatMap(listFilesRecursively);

  expect(paths.filter(path => TEMPLATE_NAME_PATTERN.test(path + readText(path)))).toEqual([]);
});
