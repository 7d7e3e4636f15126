import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

/** Returns a nanoid. Hermes has no global `crypto`, so the bytes come from expo-crypto. */
export const createId: (length?: number) => string = customRandom(
  urlAlphabet,
  ID_LENGTH,
  (byteCount) => getRandomValues(new Uint8Array(byteCount)),
);
