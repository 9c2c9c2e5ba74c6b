/** A module whose path matches `scope` must also match `allowed`. */
const MODULE_RULES = [
  {
    scope: /\.(ttf|otf)$/,
    // On Android, every expo-router layout imports Material Symbols, with no option to omit it.
    allowed:
      /\/((ReadexPro|Vazirmatn)_(400Regular|500Medium|600SemiBold)|MaterialCommunityIcons|MaterialSymbols_400Regular)\.ttf$/,
  },
  { scope: /\/glyphmaps\//, allowed: /\/MaterialCommunityIcons\.json$/ },
  {
    scope: /\/date-fns\/locale\b/,
    allowed: /\/locale\/(_lib|en-US)[./]/,
  },
];

const DEVELOPMENT_PATH_PATTERN =
  /^\/((bench|dev|e2e|test|tools)\/|src\/.*\.test\.tsx?$)/;

/** Returns the `modulePaths` that a release bundle must not hold. */
export function findUnexpectedModules(modulePaths: string[]): string[] {
  return modulePaths.filter(
    (modulePath) =>
      DEVELOPMENT_PATH_PATTERN.test(modulePath) ||
      MODULE_RULES.some(
        ({ scope, allowed }) =>
          scope.test(modulePath) && !allowed.test(modulePath),
      ),
  );
}
