import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Frame } from '@/common/geometry';

import { rotateSize } from '../editorGeometry';

interface RotatedPhotoProps {
  uri: string;
  quarterTurns: number;
  /** The bounds of the photo after its rotation. */
  frame: Frame;
}

export function RotatedPhoto({ uri, quarterTurns, frame }: RotatedPhotoProps): ReactNode {
  const size = rotateSize(frame, quarterTurns);
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        left: frame.x + (frame.width - size.width) / 2,
        top: frame.y + (frame.height - size.height) / 2,
        transform: [{ rotate: `${quarterTurns * 90}deg` }],
      }}
    >
      <Image source={{ uri }} cachePolicy="none" style={size} />
    </View>
  );
}
