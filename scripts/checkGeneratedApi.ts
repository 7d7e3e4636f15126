// Regenerates the OpenAPI file and the API client, and fails if that changed either of them.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OPENAPI_PATH = 'server/openapi.json';
const CLIENT_DIRECTORY = 'src/infrastructure/api/generated';

function readGeneratedFiles(): string {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.ts'))
    .map((path) => join(CLIENT_DIRECTORY, path));
  return [OPENAPI_PATH, ...clientPaths.sort()].map((path) => readFileSync(path, 'utf8')).join('');
}

const previousContent = readGeneratedFiles();
execSync('npm run generate:api', { stdio: 'inherit' });
if (readGeneratedFiles() !== previousContent) {
  throw new Error(
    `${OPENAPI_PATH} or ${CLIENT_DIRECTORY} was outdated; commit the regenerated files`,
  );
}
