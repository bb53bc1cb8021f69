import expoPreset from 'jest-expo/jest-preset.js';

// Packages that ship only as ES modules, which Jest has to transform.
const ES_MODULES =
  'firebase/|@firebase|memoize-one|polylabel|tinyqueue|flatqueue|supercluster|kdbush|d3-';

const babel = (options) => ({ '\\.m?[jt]sx?$': ['babel-jest', options] });

export const onNode = (name, options) => ({
  displayName: name,
  roots: [`<rootDir>/test/${name}`],
  transform: babel({ configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] }),
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`, '/node_modules/@?firebase/'],
  ...options,
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/screens'],
  transform: babel({ caller: { name: 'metro', bundler: 'metro', platform } }),
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.js'],
});

export default {
  testTimeout: 60_000,
  maxWorkers: 3,
  projects: [
    onNode('unit'),
    onNode('rules'),
    onNode('functions', {
      setupFiles: ['<rootDir>/test/functions/support/ownProject.js'],
      setupFilesAfterEnv: ['<rootDir>/test/functions/support/setup.js'],
    }),
    onPhone('ios'),
    onPhone('android'),
  ],
};
