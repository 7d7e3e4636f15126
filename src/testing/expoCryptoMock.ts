import { type BinaryToTextEncoding, createHash, randomFillSync } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const CryptoEncoding = { BASE64: 'base64' };

export const getRandomValues = randomFillSync;

export async function digestStringAsync(
  algorithm: string,
  data: string,
  { encoding }: { encoding: BinaryToTextEncoding },
) {
  return createHash(algorithm).update(data).digest(encoding);
}
