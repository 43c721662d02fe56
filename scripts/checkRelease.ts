// npm run check:release
// Fails when a release bundle in dist/ contains a module from a development directory.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_PATH = /^\/(dev|test|e2e|scripts)\//;

function readModulePaths(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

for (const platform of PLATFORMS) {
  const modulePaths = readModulePaths(platform);
  if (!modulePaths.includes('/registerApp.tsx')) {
    throw new Error(`The ${platform} source map does not list /registerApp.tsx.`);
  }
  const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_PATH.test(modulePath));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentPaths.join(', ')}.`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from a development directory`);
}
