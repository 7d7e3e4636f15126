import { runWithTimeout } from '@/common/runWithTimeout';
import type { FieldName, FieldRead, Region } from '@/features/receipts/domain/receipt';
import type { SyncContext } from '@/features/sync/data/syncContext';
import { type FieldReading, readField, readFields } from '@/infrastructure/api/generated';
import { MULTIPART_OPTIONS } from '@/infrastructure/api/multipart';

import { cropBand } from './cropBand';
import type { AutoRead } from '../domain/autoRead';
import { FIELD_NAMES } from '../domain/fields';
import { toBandRegion, toImageRegion } from '../domain/regions';

/** Covers all the requests of one read. On iOS, axios's `timeout` limits only idle time. */
const READ_TIMEOUT_MS = 10_000;

export interface RegionRequest {
  imageUri: string;
  field: FieldName;
  region: Region;
}

function toFieldRead(field: FieldName, reading: FieldReading | null): FieldRead | null {
  if (!reading?.parsedValue) return null;
  const { region, rawText, parsedValue, confidence } = reading;
  return { field, region, rawText, parsedValue, confidence, userEdited: false };
}

async function requestFieldRead(
  { api, imageFiles }: SyncContext,
  { imageUri, field, region }: RegionRequest,
  signal: AbortSignal,
): Promise<FieldRead | null> {
  const body = { image: await imageFiles.createFormPart(imageUri), field, ...region };
  const { data } = await readField({
    ...MULTIPART_OPTIONS,
    client: api,
    body,
    signal,
    throwOnError: true,
  });
  return toFieldRead(field, data);
}

async function readBand(
  context: SyncContext,
  { imageUri, field, region }: RegionRequest,
  signal: AbortSignal,
): Promise<FieldRead | null> {
  const { band, uri } = await cropBand(imageUri, region);
  try {
    const bandRequest = { imageUri: uri, field, region: toBandRegion(region, band) };
    const fieldRead = await requestFieldRead(context, bandRequest, signal);
    return fieldRead && { ...fieldRead, region: toImageRegion(fieldRead.region, band) };
  } finally {
    await context.imageFiles.deleteTemporaryFile(uri);
  }
}

async function requestAutoRead(
  { api, imageFiles, queries }: SyncContext,
  imageUri: string,
  signal: AbortSignal,
): Promise<AutoRead> {
  const body = { image: await imageFiles.createFormPart(imageUri) };
  const { data } = await readFields({
    ...MULTIPART_OPTIONS,
    client: api,
    body,
    signal,
    throwOnError: true,
  });
  const { registrationNumber } = data;
  return {
    fieldReads: FIELD_NAMES.flatMap((field) => toFieldRead(field, data[field]) ?? []),
    registrationNumber,
    rememberedPayee: registrationNumber && (await queries.findRememberedPayee(registrationNumber)),
  };
}

/** Reads one field at a tap or box. Resolves to null if there is no such value there. */
export function readRegion(
  context: SyncContext,
  request: RegionRequest,
  callerSignal: AbortSignal,
): Promise<FieldRead | null> {
  // A band is a fraction of the upload, but it cuts through the lines of a sideways receipt.
  return runWithTimeout(
    async (signal) =>
      (await readBand(context, request, signal)) ?? requestFieldRead(context, request, signal),
    READ_TIMEOUT_MS,
    callerSignal,
  );
}

export function readReceipt(
  context: SyncContext,
  imageUri: string,
  callerSignal: AbortSignal,
): Promise<AutoRead> {
  return runWithTimeout(
    (signal) => requestAutoRead(context, imageUri, signal),
    READ_TIMEOUT_MS,
    callerSignal,
  );
}
