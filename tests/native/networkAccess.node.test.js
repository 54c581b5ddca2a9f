import {listFilesRecursively, readText} from './projectFiles';

// downloadFile and uploadFiles belong to the file library. W3C URLs are XML namespace names.
const JAVASCRIPT_NETWORK_PATTERN =
  /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|fetchBaseQuery|downloadFile|uploadFiles)\b|\b(https?|wss?):\/\/(?!www\.w3\.org\/)/;

const NATIVE_NETWORK_PATTERN = /URLSession|NSURLConnection|NWConnection|java\.net\.|okhttp/;

const filterByContent = (paths, pattern) => paths.filter(path => pattern.test(readText(path)));

test.each([
  'await fetch(url)',
  'new XMLHttpRequest()',
  'new WebSocket(url)',
  "import {uploadFiles} from '@dr.pogodin/react-native-fs'",
  '<Image source={{uri: "https://example.com/logo.png"}} />',
])('the JavaScript pattern detects %s', source => {
  expect(source).toMatch(JAVASCRIPT_NETWORK_PATTERN);
});

test("the app's JavaScript has no network API or remote URL", () => {
  const paths = ['index.js', ...listFilesRecursively('src')].filter(
    path => !path.endsWith('.test.js'),
  );

  expect(filterByContent(paths, JAVASCRIPT_NETWORK_PATTERN)).toEqual([]);
});

test("the app's native code has no network API", () => {
  const paths = ['android/app/src/main/java', 'ios/Midmak'].flatMap(listFilesRecursively);

  expect(filterByContent(paths, NATIVE_NETWORK_PATTERN)).toEqual([]);
});
