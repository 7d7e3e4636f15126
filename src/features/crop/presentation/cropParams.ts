import type { Photo } from '../data/photo';

/** Crop owns the temporary files of `photo`, and deletes them when it closes. */
export interface NewPhotoParams {
  photo: Photo;
  /** 35 mm equivalent, including zoom. */
  focalLengthMm: number;
}

export interface StoredPhotoParams {
  receiptId: string;
}

export type CropParams = NewPhotoParams | StoredPhotoParams;
