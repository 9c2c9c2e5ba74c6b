import { findUnexpectedModules } from './unexpectedModules';

it.each([
  '/src/App.tsx',
  '/node_modules/sample/tools/index.js',
  '/node_modules/sample/ReadexPro_500Medium.ttf',
  '/node_modules/sample/MaterialCommunityIcons.ttf',
  '/node_modules/sample/glyphmaps/MaterialCommunityIcons.json',
  '/node_modules/sample/Vazirmatn_400Regular.ttf',
  '/node_modules/date-fns/locale/en-US/_lib/localize.js',
])('allows %s', (modulePath) => {
  expect(findUnexpectedModules([modulePath])).toEqual([]);
});

it.each([
  '/dev/preview/index.tsx',
  '/test/factories/resource.ts',
  '/tools/catalog/main.ts',
  '/src/app/index.test.tsx',
  '/node_modules/sample/ReadexPro_700Bold.ttf',
  '/node_modules/sample/glyphmaps/Ionicons.json',
  '/node_modules/date-fns/locale/ar-EG.js',
])('reports %s', (modulePath) => {
  expect(findUnexpectedModules([modulePath])).toEqual([modulePath]);
});
