import { findBundleProblems } from '../../dev/scripts/bundleRules';

const CLEAN_BUNDLE = { sources: ['/index.ts', '/app/App.tsx'], fontCount: 1 };

it('accepts a bundle of app modules with one font', () => {
  expect(findBundleProblems(CLEAN_BUNDLE)).toEqual([]);
});

it.each([
  '/dev/identity/logins.ts',
  '/tests/support/stack.ts',
  '/app/sync/__tests__/builders.ts',
  '/node_modules/react-native-web/dist/index.js',
])('reports %s', (source) => {
  const bundle = { ...CLEAN_BUNDLE, sources: [...CLEAN_BUNDLE.sources, source] };

  expect(findBundleProblems(bundle)).toEqual([`${source} is a development module`]);
});

it('reports sources in an unknown path format', () => {
  expect(findBundleProblems({ ...CLEAN_BUNDLE, sources: ['app/App.tsx'] })).toEqual([
    '/app/App.tsx is not among the sources',
  ]);
});

it('reports a second font', () => {
  expect(findBundleProblems({ ...CLEAN_BUNDLE, fontCount: 2 })).toEqual([
    'it has 2 fonts; expected only Ionicons',
  ]);
});
