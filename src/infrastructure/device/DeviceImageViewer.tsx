import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import ImageView from 'react-native-image-viewing';

import { ImageViewerHeader } from '@/components/ImageViewerHeader';
import { ZoomableImageModal } from '@/components/ZoomableImageModal';

import { isTabletDevice } from './isTabletDevice';
import { FIXED_COLORS } from '../theme/colors';

/** A full-screen zoomable image, which is visible for as long as it is mounted. */
export interface ImageViewerProps {
  uri: string;
  onClose: () => void;
}

export function DeviceImageViewer({ uri, onClose }: ImageViewerProps): ReactNode {
  return (
    <>
      {/* On iOS the view controller owns the status bar, and this component logs an error. */}
      {Platform.OS === 'android' && <StatusBar style="light" />}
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
