import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { useTabBarInset } from '@/navigation/tabBarLayout';

import { CaptureHeader } from './CaptureHeader';
import type { PhotoInput } from '../hooks/usePhotoInput';

const APPEARANCES = {
  permissionRequest: { icon: 'photo-camera', variant: 'info' },
  permissionDenied: { icon: 'no-photography', variant: 'warning' },
  unavailable: { icon: 'no-photography', variant: 'neutral' },
} as const;

interface CameraNoticeProps {
  reason: keyof typeof APPEARANCES;
  photoInput: PhotoInput;
  /** The buttons that can make the camera usable. */
  children: ReactNode;
}

/** Explains why there is no camera image. The photo library stays available. */
export function CameraNotice({ reason, photoInput, children }: CameraNoticeProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset();
  return (
    <View style={[styles.notice, { paddingBottom }]}>
      <CaptureHeader errorMessage={photoInput.errorMessage} />
      <EmptyState
        {...APPEARANCES[reason]}
        title={t(`capture.${reason}.title`)}
        message={t(`capture.${reason}.message`)}
      >
        {children}
        <Button
          variant="link"
          icon="photo-library"
          label={t('capture.library')}
          isLoading={photoInput.activity !== null}
          onPress={photoInput.importPhoto}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { flex: 1 } });
