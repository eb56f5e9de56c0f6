const APP_MODULE = '/app/App.tsx';
const DEVELOPMENT_MODULE = /^\/(dev|tests|benchmarks)\/|^\/app\/.*__tests__\/|\/react-native-web\//;

interface BundleContent {
  /** The `sources` of the bundle's source map. */
  sources: string[];
  fontCount: number;
}

export function findBundleProblems({ sources, fontCount }: BundleContent): string[] {
  const problems = sources
    .filter((source) => DEVELOPMENT_MODULE.test(source))
    .map((source) => `${source} is a development module`);
  // In another path format, the pattern above would match nothing and prove nothing.
  if (!sources.includes(APP_MODULE)) problems.push(`${APP_MODULE} is not among the sources`);
  if (fontCount !== 1) problems.push(`it has ${fontCount} fonts; expected only Ionicons`);
  return problems;
}
