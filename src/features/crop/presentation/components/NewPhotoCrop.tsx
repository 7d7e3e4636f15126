import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { useReceiptCommands } from '@/features/receipts/presentation/hooks/useReceiptCommands';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useAppServices } from '@/infrastructure/device/AppServices';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';

import { CropForm } from './CropForm';
import { detectReceipt } from '../../data/detectReceipt';
import { flattenImage } from '../../data/flattenImage';
import { deleteTemporaryPhoto } from '../../data/photo';
import { type Corners, FALLBACK_CORNERS } from '../../domain/corners';
import type { NewPhotoParams } from '../cropParams';

/** Detects the receipt in a new photo. Use creates the draft and replaces Crop with Read. */
export function NewPhotoCrop({ photo, focalLengthMm }: NewPhotoParams): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imageFiles, workletRunner } = useAppServices();
  const { createDraft } = useReceiptCommands();

  const { data: analysis, isPending: isDetecting } = useQuery({
    queryKey: ['photoAnalysis', photo.uri],
    queryFn: () => detectReceipt(workletRunner, photo),
  });
  const saveMutation = useExclusiveMutation({
    async mutationFn(corners: Corners) {
      const images = await flattenImage(workletRunner, photo, corners, focalLengthMm);
      return createDraft({ corners, focalLengthMm, original: photo.uri, ...images });
    },
  });
  const { data: receiptId, isPending: isSaving } = saveMutation;

  useEffect(() => {
    // `beforeRemove` also fires for a removal that `CropForm` prevents during a save.
    if (isSaving) return undefined;
    return navigation.addListener('beforeRemove', () => deleteTemporaryPhoto(imageFiles, photo));
  }, [imageFiles, isSaving, navigation, photo]);

  useEffect(() => {
    if (receiptId) navigation.dispatch(StackActions.replace('Read', { receiptId }));
  }, [navigation, receiptId]);

  const finalStatus = analysis?.corners ? 'detected' : 'notDetected';
  return (
    <CropForm
      photo={photo}
      initialCorners={analysis?.corners ?? FALLBACK_CORNERS}
      detectionStatus={isDetecting ? 'detecting' : finalStatus}
      hint={analysis?.hint ?? null}
      backLabel={t('crop.retake')}
      saveMutation={saveMutation}
    />
  );
}
