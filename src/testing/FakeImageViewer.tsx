import { Image, View } from 'react-native';

import { ImageViewerHeader } from '@/components/ImageViewerHeader';
import type { ImageViewerProps } from '@/infrastructure/device/DeviceImageViewer';

export function FakeImageViewer({ uri, onClose }: ImageViewerProps) {
  return (
    <View>
      <Image testID="image-viewer" source={{ uri }} />
      <ImageViewerHeader onClose={onClose} />
    </View>
  );
}
