import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorCode } from '@/common/appError';
import { Button } from '@/components/Button';
import { ContentColumn } from '@/components/ContentColumn';
import { IconButton } from '@/components/IconButton';
import { StackHeader } from '@/components/StackHeader';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { CornerEditor } from './CornerEditor';
import { CropStatus, type CropStatusName, type DetectionStatus } from './CropStatus';
import { PhotoHintCallout } from './PhotoHintCallout';
import type { Photo } from '../../data/photo';
import type { PhotoHint } from '../../domain/analyzePhoto';
import { type Corners, validateCorners } from '../../domain/corners';
import { useCropSelection } from '../hooks/useCropSelection';

interface CropFormProps<Result> {
  photo: Photo;
  initialCorners: Corners;
  detectionStatus: DetectionStatus;
  hint: PhotoHint | null;
  backLabel: string;
  /** Flattens the photo and stores the result. The screen closes after it succeeds. */
  saveMutation: UseMutationResult<Result, Error, Corners>;
}

export function CropForm<Result>({
  photo,
  initialCorners,
  detectionStatus,
  hint,
  backLabel,
  saveMutation,
}: CropFormProps<Result>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const selection = useCropSelection(initialCorners);
  const cornersError = validateCorners(selection.photoCorners);
  const isDetecting = detectionStatus === 'detecting';
  const isSaving = saveMutation.isPending || saveMutation.isSuccess;

  // Going back during a save would delete the photo while it is being read.
  usePreventRemove(saveMutation.isPending, () => undefined);

  function getStatus(): CropStatusName {
    if (isSaving) return 'flattening';
    if (cornersError) return cornersError;
    if (!saveMutation.isError) return detectionStatus;
    return getErrorCode(saveMutation.error) === 'storage_full' ? 'storageFull' : 'flatteningFailed';
  }

  const status = getStatus();
  const isHintVisible = hint !== null && status === detectionStatus;
  return (
    <>
      <StackHeader title={t('crop.title')}>
        <IconButton
          icon="rotate-right"
          label={t('crop.rotate')}
          disabled={isDetecting || isSaving}
          onPress={selection.rotateClockwise}
        />
      </StackHeader>
      <CornerEditor
        photo={photo}
        quarterTurns={selection.quarterTurns}
        corners={selection.displayedCorners}
        isDetecting={isDetecting}
        disabled={isDetecting || isSaving}
        onChange={selection.setDisplayedCorners}
      />
      <ScrollView style={styles.messageScroller} alwaysBounceVertical={false}>
        <ContentColumn style={styles.messages}>
          {!(isHintVisible && status === 'detected') && <CropStatus status={status} />}
          {isHintVisible && <PhotoHintCallout hint={hint} />}
        </ContentColumn>
      </ScrollView>
      <ContentColumn
        style={[styles.buttons, { marginBottom: Math.max(insets.bottom, SPACING.lg) }]}
      >
        <Button
          variant="outline"
          label={backLabel}
          disabled={isSaving}
          onPress={navigation.goBack}
          style={styles.backButton}
        />
        <Button
          icon="check"
          label={t('crop.use')}
          disabled={isDetecting || isSaving || cornersError !== null}
          onPress={() => saveMutation.mutate(selection.photoCorners)}
          style={styles.saveButton}
        />
      </ContentColumn>
    </>
  );
}

const styles = StyleSheet.create({
  messageScroller: { flexGrow: 0, maxHeight: '28%' },
  messages: { gap: SPACING.sm, paddingBottom: SPACING.md },
  // With large text, the buttons wrap onto two rows.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  backButton: { flexGrow: 1 },
  saveButton: { flexGrow: 2 },
});
