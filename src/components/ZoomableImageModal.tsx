import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ImageViewerProps } from '@/infrastructure/device/DeviceImageViewer';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';

import { ImageViewerHeader } from './ImageViewerHeader';
import { ZoomableImage } from './ZoomableImage';

/** A full-window image viewer that follows rotation and resizing. */
export function ZoomableImageModal({ uri, onClose }: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal onRequestClose={onClose} statusBarTranslucent navigationBarTranslucent>
      <GestureHandlerRootView style={[styles.canvas, { paddingBottom: insets.bottom }]}>
        <ImageViewerHeader onClose={onClose} />
        <ZoomableImage uri={uri} label={t('common.image.label')} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: FIXED_COLORS.imageCanvas },
});
