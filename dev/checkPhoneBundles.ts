import { ok as assertTrue, deepEqual as assertEqual } from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const DEVELOPMENT_MODULE = /^\/(dev|server|app\/test|node_modules\/(react-dom|react-native-web))\//;

/** Returns the paths of the modules in the exported bundle, from the repository's root. */
function listBundledModules(platform: string): string[] {
  const bundleDirectory = join('output/phone/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap: { sources: string[] } = JSON.parse(
        readFileSync(join(bundleDirectory, fileName), 'utf8'),
      );
      return sourceMap.sources;
    });
}

for (const platform of ['ios', 'android']) {
  const modulePaths = listBundledModules(platform);
  const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_MODULE.test(path));

  assertTrue(modulePaths.includes('/app/index.ts'), `The ${platform} bundle lacks /app/index.ts`);
  assertEqual(developmentPaths, []);
  console.log(`The ${platform} bundle has ${modulePaths.length} modules and no development code.`);
}
