const SOURCE_DIRECTORIES = [
  'components',
  'constants',
  'contexts',
  'domain',
  'formatting',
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

/**
 * Maps each import alias to its directory, for Babel and ESLint. The paths are relative because
 * Metro shares its transform cache between checkouts.
 */
module.exports = {
  ...Object.fromEntries(SOURCE_DIRECTORIES.map(name => [`~${name}`, `./src/${name}`])),
  '~dev': './dev',
  '~tests': './tests',
};
