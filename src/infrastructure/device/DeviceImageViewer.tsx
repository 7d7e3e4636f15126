import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import ImageView from 'react-native-image-viewing';

import { ImageViewerHeader } from '@/components/ImageViewerHeader';
import { ZoomableImageModal } from '@/components/ZoomableImageModal';

import { FIXED_COLORS } from '../theme/colors';
import { isTabletDevice } from './isTabletDevice';

/** A full-screen zoomable image, which is visible for as long as it is mounted. */
export interface ImageViewerProps {
  uri: string;
  onClose: () => void;
}

export function DeviceImageViewer({ uri, onClose }: ImageViewerProps): ReactNode {
  return (
    <>
      <StatusBar style="light" />
      {isTabletDevice() ? (
        // The library assumes a portrait window that fills the screen, which split view is not.
        <ZoomableImageModal uri={uri} onClose={onClose} />
      ) : (
        <ImageView
          visible
          images={[{ uri }]}
          imageIndex={0}
          backgroundColor={FIXED_COLORS.imageCanvas}
          onRequestClose={onClose}
          // The default header has no accessibility label and ignores Android's status bar inset.
          HeaderComponent={() => <ImageViewerHeader onClose={onClose} />}
        />
      )}
    </>
  );
}
