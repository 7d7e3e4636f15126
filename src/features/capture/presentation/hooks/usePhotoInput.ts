import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { AppError, getErrorCode } from '@/common/appError';
import { normalizePhoto, type Photo } from '@/features/crop/data/photo';
import { removeTransparency } from '@/features/crop/data/removeTransparency';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useAppServices } from '@/infrastructure/device/AppServices';
import type { CameraHandle } from '@/infrastructure/device/camera';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import {
  PhotoTooLargeError,
  pickLibraryPhoto,
  type SourcePhoto,
  takeCameraPhoto,
} from '../../data/photoSources';
import { getPhotoFocalLengthMm } from '../../domain/focalLength';

type PhotoActivity = 'capturing' | 'importing';

interface PhotoRequest {
  activity: PhotoActivity;
  getSourcePhoto: () => Promise<SourcePhoto | null>;
}

export interface PhotoInput {
  activity: PhotoActivity | null;
  /** Describes the last failure until the next attempt, or until the screen loses focus. */
  errorMessage: string | null;
  capturePhoto: (camera: CameraHandle, zoomFactor: number) => void;
  importPhoto: () => void;
}

/** Gets a photo from the camera or the library, normalises it and opens Crop. */
export function usePhotoInput(): PhotoInput {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imageFiles, workletRunner } = useAppServices();

  async function convertPhoto(source: SourcePhoto): Promise<Photo> {
    const uri = source.mayBeTransparent
      ? await removeTransparency(workletRunner, source.uri)
      : source.uri;
    return normalizePhoto(uri, source.visibleAspectRatio);
  }

  const { mutate, reset, isPending, isError, error, variables } = useExclusiveMutation({
    async mutationFn({ getSourcePhoto }: PhotoRequest) {
      if (imageFiles.isStorageLow()) {
        throw new AppError('storage_full', 'free disk space is too low for a new photo');
      }
      const source = await getSourcePhoto();
      if (source === null) return;
      const photo = await convertPhoto(source).finally(() =>
        imageFiles.deleteTemporaryFile(source.uri),
      );
      const focalLengthMm = getPhotoFocalLengthMm(source.lensFocalLengthMm, photo.size);
      navigation.navigate('Crop', { photo, focalLengthMm });
    },
  });

  useEffect(
    () => (isError ? navigation.addListener('blur', reset) : undefined),
    [isError, navigation, reset],
  );

  function getErrorMessage(): string {
    if (getErrorCode(error) === 'storage_full') return t('errors.codes.storage_full');
    if (error instanceof PhotoTooLargeError) return t('capture.photoTooLarge');
    return t(
      variables?.activity === 'importing' ? 'capture.importFailed' : 'capture.captureFailed',
    );
  }

  return {
    activity: isPending ? variables.activity : null,
    errorMessage: isError ? getErrorMessage() : null,
    capturePhoto: (camera, zoomFactor) =>
      mutate({ activity: 'capturing', getSourcePhoto: () => takeCameraPhoto(camera, zoomFactor) }),
    importPhoto: () =>
      mutate({ activity: 'importing', getSourcePhoto: () => pickLibraryPhoto(imageFiles) }),
  };
}
