import { type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Point } from '@/common/geometry';
import { IconButton } from '@/components/IconButton';
import { useAppServices } from '@/infrastructure/device/AppServices';
import type { CameraHandle } from '@/infrastructure/device/camera';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { MAX_CONTENT_WIDTH, SPACING } from '@/infrastructure/theme/tokens';
import { useTabBarHeight } from '@/navigation/tabBarLayout';

import { CaptureHeader } from './CaptureHeader';
import { Chip } from './Chip';
import { FocusArea } from './FocusArea';
import { ReceiptGuide } from './ReceiptGuide';
import { RotatingTip } from './RotatingTip';
import { ZoomSelector } from './ZoomSelector';
import type { PhotoInput } from '../hooks/usePhotoInput';
import { useShutterBinding } from '../shutterStore';

/** With this gap, the two buttons line up with the tabs on either side of the shutter. */
const SHUTTER_GAP = 88;

interface ViewfinderProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  photoInput: PhotoInput;
  onUnavailable: () => void;
}

export function Viewfinder({ isActive, photoInput, onUnavailable }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { Preview } = useAppServices().camera;
  const tabBarHeight = useTabBarHeight();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomFactor, setZoomFactor] = useState(1);

  // A camera that mounts again must report readiness again, and starts with its torch off.
  if (!isActive && (isReady || isTorchOn)) {
    setIsReady(false);
    setIsTorchOn(false);
  }

  function capturePhoto(): void {
    if (cameraRef.current) photoInput.capturePhoto(cameraRef.current, zoomFactor);
  }

  function focusAtPoint(point: Point): void {
    // The call rejects only if the camera has closed, and then there is nothing to focus.
    cameraRef.current?.focusAtPoint(point).catch(() => undefined);
  }

  useShutterBinding({
    onPress: isReady && photoInput.activity === null ? capturePhoto : null,
    isCapturing: photoInput.activity === 'capturing',
  });

  return (
    <View style={styles.viewfinder}>
      {isActive && (
        <Preview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          zoomFactor={zoomFactor}
          onReady={() => setIsReady(true)}
          onUnavailable={onUnavailable}
        />
      )}
      {isReady && <FocusArea onFocus={focusAtPoint} />}
      <CaptureHeader errorMessage={photoInput.errorMessage} />
      <View style={[styles.overlay, { paddingBottom: tabBarHeight + SPACING.md }]}>
        <ReceiptGuide />
        <ZoomSelector zoomFactor={zoomFactor} onChange={setZoomFactor} />
        <View style={styles.message}>
          {photoInput.activity === null ? (
            <RotatingTip isPaused={!isActive} />
          ) : (
            <Chip
              icon={<ActivityIndicator color={FIXED_COLORS.accent} />}
              label={t(`capture.${photoInput.activity}`)}
            />
          )}
        </View>
        <View style={styles.controls}>
          <IconButton
            variant="overlay"
            icon="photo-library"
            label={t('capture.library')}
            disabled={photoInput.activity !== null}
            onPress={photoInput.importPhoto}
          />
          <IconButton
            variant={isTorchOn ? 'active' : 'overlay'}
            icon="flashlight-on"
            label={t(isTorchOn ? 'capture.turnTorchOff' : 'capture.turnTorchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden' },
  overlay: { flex: 1, alignItems: 'center', paddingTop: SPACING.lg, pointerEvents: 'box-none' },
  message: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    pointerEvents: 'none',
  },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: SHUTTER_GAP,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    pointerEvents: 'box-none',
  },
});
