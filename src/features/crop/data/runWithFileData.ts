import { type SkData, Skia } from '@shopify/react-native-skia';

/** Loads the file at `uri` into native memory until `callback` settles. The file must exist. */
export async function runWithFileData<Result>(
  uri: string,
  callback: (data: SkData) => Promise<Result>,
): Promise<Result> {
  const data = await Skia.Data.fromURI(uri);
  try {
    return await callback(data);
  } finally {
    data.dispose();
  }
}
