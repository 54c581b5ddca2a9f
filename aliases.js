const path = require('node:path');

const SOURCE_DIRECTORIES = [
  'components',
  'domain',
  'hooks',
  'native',
  'providers',
  'redux',
  'routes',
  'screens',
  'services',
  'theme',
  'translations',
];

/** Maps each import alias to its directory, for Babel and ESLint. */
module.exports = {
  ...Object.fromEntries(
    SOURCE_DIRECTORIES.map(name => [`~${name}`, path.join(__dirname, 'src', name)]),
  ),
  '~dev': path.join(__dirname, 'dev'),
  '~tests': path.join(__dirname, 'tests'),
};
