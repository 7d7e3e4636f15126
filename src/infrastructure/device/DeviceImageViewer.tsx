import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import ImageView from 'react-native-image-viewing';

import { ImageViewerHeader } from '@/components/ImageViewerHeader';

import { FIXED_COLORS } from '../theme/colors';

/** A full-screen zoomable image, which is visible for as long as it is mounted. */
export interface ImageViewerProps {
  uri: string;
  onClose: () => void;
}

export function DeviceImageViewer({ uri, onClose }: ImageViewerProps): ReactNode {
  return (
    <>
      <StatusBar style="light" />
      <ImageView
        visible
        images={[{ uri }]}
        imageIndex={0}
        backgroundColor={FIXED_COLORS.imageCanvas}
        onRequestClose={onClose}
        // The default header has no accessibility label and ignores Android's status bar inset.
        HeaderComponent={() => <ImageViewerHeader onClose={onClose} />}
      />
    </>
  );
}
