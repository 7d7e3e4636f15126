export interface LicensedPackage {
  name: string;
  version: string;
  /** The SPDX expression, if the package declares one. */
  license: string | null;
  /** An index into `LicenseCatalog.texts`. */
  textIndex: number;
}

export interface LicenseCatalog {
  packages: LicensedPackage[];
  /** Each distinct licence text once. The text is empty for a package without a licence file. */
  texts: string[];
}

const SINGLE_LINE_BREAK = /(\S)[ \t]*\r?\n[ \t]*(?=\S)/g;

/** Licence files are wrapped at 80 columns, which is wider than a phone. Paragraphs are kept. */
export function unwrapLines(text: string): string {
  return text.replace(SINGLE_LINE_BREAK, '$1 ');
}
