import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { ImageViewerHeader } from '@/components/ImageViewerHeader';
import type { ImageViewerProps } from '@/infrastructure/device/DeviceImageViewer';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';

export function BrowserImageViewer({ uri, onClose }: ImageViewerProps): ReactNode {
  return (
    <Modal onRequestClose={onClose}>
      <View style={styles.canvas}>
        <Image source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />
        <ImageViewerHeader onClose={onClose} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: FIXED_COLORS.imageCanvas },
});
