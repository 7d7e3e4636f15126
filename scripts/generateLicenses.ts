// Lists the installed production dependencies with their licence texts, for the app's licence
// screen. It runs after each install, and its output is not committed.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseCatalog } from '@/features/settings/domain/licenses';

const OUTPUT_PATH = 'src/features/settings/data/generated/licenses.json';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

interface LockedPackage {
  version: string;
  license?: string;
  dev?: boolean;
  devOptional?: boolean;
  link?: boolean;
}

function listProductionPackages(): [directory: string, lockedPackage: LockedPackage][] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.entries<LockedPackage>(packages).filter(
    ([directory, { dev, devOptional, link }]) =>
      directory.startsWith('node_modules/') &&
      !dev &&
      !devOptional &&
      !link &&
      existsSync(directory),
  );
}

function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8').trim())
    .join('\n\n');
}

function buildCatalog(): LicenseCatalog {
  const entries = listProductionPackages().map(([directory, { version, license }]) => ({
    name: directory.replace(/^.*node_modules\//, ''),
    version,
    license: license ?? null,
    text: readLicenseText(directory),
  }));
  const entriesById = new Map(entries.map((entry) => [`${entry.name}@${entry.version}`, entry]));
  const texts = [...new Set(entries.map(({ text }) => text))];
  const packages = [...entriesById.values()]
    .map(({ text, ...entry }) => ({ ...entry, textIndex: texts.indexOf(text) }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  return { packages, texts };
}

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(buildCatalog()));
