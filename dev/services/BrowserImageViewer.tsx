import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ImageViewerHeader } from '@/components/ImageViewerHeader';
import { ZoomableImage } from '@/components/ZoomableImage';
import type { ImageViewerProps } from '@/infrastructure/device/DeviceImageViewer';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';

export function BrowserImageViewer({ uri, onClose }: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.canvas}>
        <ImageViewerHeader onClose={onClose} />
        <ZoomableImage uri={uri} label={t('detail.image.label')} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: FIXED_COLORS.imageCanvas },
});
