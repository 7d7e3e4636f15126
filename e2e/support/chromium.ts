import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** Returns CHROMIUM_PATH, else the chromium on PATH, else undefined for Playwright's own build. */
export function findChromiumPath() {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  return (
    process.env.CHROMIUM_PATH ??
    directories.map((directory) => join(directory, 'chromium')).find(existsSync)
  );
}
