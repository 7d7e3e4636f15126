export interface JapaneseEra {
  name: string;
  romanizedName: string;
  /** The first day of the era, as YYYY-MM-DD. */
  startDate: string;
}

/** Newest first. The app has its own table because era formatting depends on the OS version. */
export const JAPANESE_ERAS: readonly JapaneseEra[] = [
  { name: '令和', romanizedName: 'Reiwa', startDate: '2019-05-01' },
  { name: '平成', romanizedName: 'Heisei', startDate: '1989-01-08' },
  { name: '昭和', romanizedName: 'Showa', startDate: '1926-12-25' },
];

/** Returns the era and era year of a YYYY-MM-DD `date`, or null before the oldest listed era. */
export function findEraYear(date: string): { era: JapaneseEra; year: number } | null {
  const era = JAPANESE_ERAS.find(({ startDate }) => startDate <= date);
  return era ? { era, year: parseInt(date, 10) - parseInt(era.startDate, 10) + 1 } : null;
}
