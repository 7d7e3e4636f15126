import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StackHeader } from '@/components/StackHeader';
import type { Receipt } from '@/features/receipts/domain/receipt';
import { useReceiptCommands } from '@/features/receipts/presentation/hooks/useReceiptCommands';
import { useReceiptQueries } from '@/features/receipts/presentation/hooks/useReceiptQueries';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useAppServices } from '@/infrastructure/device/AppServices';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';

import { CropForm } from './CropForm';
import { flattenImage } from '../../data/flattenImage';
import { openStoredPhoto, type Photo } from '../../data/photo';
import type { Corners } from '../../domain/corners';
import { DEFAULT_FOCAL_LENGTH_MM } from '../../domain/perspective';
import type { StoredPhotoParams } from '../cropParams';

function StoredPhotoForm({ receipt, photo }: { receipt: Receipt; photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workletRunner } = useAppServices();
  const { replaceCrop } = useReceiptCommands();

  const saveMutation = useExclusiveMutation({
    async mutationFn(corners: Corners) {
      const focalLengthMm = receipt.focalLengthMm ?? DEFAULT_FOCAL_LENGTH_MM;
      const images = await flattenImage(workletRunner, photo, corners, focalLengthMm);
      await replaceCrop(receipt.id, { corners, ...images });
    },
  });

  useEffect(() => {
    if (saveMutation.isSuccess) navigation.goBack();
  }, [navigation, saveMutation.isSuccess]);

  return (
    <CropForm
      photo={photo}
      initialCorners={receipt.corners}
      detectionStatus="detected"
      hint={null}
      backLabel={t('common.cancel')}
      saveMutation={saveMutation}
    />
  );
}

/** Crops the original of a receipt again, starting from its stored corners. */
export function StoredPhotoCrop({ receiptId }: StoredPhotoParams): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imageFiles } = useAppServices();
  const queries = useReceiptQueries();

  const { data, isPending } = useQuery({
    queryKey: ['storedPhoto', receiptId],
    async queryFn() {
      const receipt = await queries.findReceipt(receiptId);
      if (!receipt?.images.original) return null;
      const uri = await imageFiles.getUri(receipt.images.original);
      return uri === null ? null : { receipt, photo: await openStoredPhoto(uri) };
    },
  });

  if (data) return <StoredPhotoForm receipt={data.receipt} photo={data.photo} />;
  return (
    <>
      <StackHeader title={t('crop.title')} />
      {isPending ? (
        <ActivityIndicator size="large" color={FIXED_COLORS.accent} style={styles.spinner} />
      ) : (
        <EmptyState
          icon="image-not-supported"
          variant="neutral"
          title={t('crop.missingPhoto.title')}
          message={t('crop.missingPhoto.message')}
        >
          <Button variant="outline" label={t('common.close')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
