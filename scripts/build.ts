// Exports the iOS and Android Hermes bundles, and fails if either contains development code.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const EXAMPLE_API_URL = 'https://api.reshipa.example';
const DEVELOPMENT_SOURCE = /^\/dev\/|^\/src\/(.*\/)?testing\//;

function listBundledSources(platform: string): string[] {
  const bundleDirectory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

function checkBundle(platform: string): void {
  const sources = listBundledSources(platform);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`the ${platform} source map must list /src/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle must not contain ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or testing/`);
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? EXAMPLE_API_URL;
console.log(`Building with EXPO_PUBLIC_API_URL=${apiUrl}`);
// Metro's cache does not notice a changed EXPO_PUBLIC_API_URL, hence --clear.
execSync(`expo export --clear --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  stdio: 'inherit',
});
PLATFORMS.forEach(checkBundle);
