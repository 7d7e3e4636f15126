import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ComposedGesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ScrollIndicator } from './ScrollIndicator';
import type { ImageZoom } from './useImageZoom';

/** The image has a fixed layout and is scaled by a transform, so that a zoom decodes nothing. */
const LAYOUT_WIDTH = 400;

interface ImageViewportProps {
  uri: string;
  label: string;
  imageZoom: ImageZoom;
  gesture: ComposedGesture;
  /** Overlays in viewport coordinates, shown once the size of the image is known. */
  children?: ReactNode;
}

export function ImageViewport({
  uri,
  label,
  imageZoom,
  gesture,
  children,
}: ImageViewportProps): ReactNode {
  const { frame, viewport, updateViewport } = imageZoom;
  const [isLoaded, setIsLoaded] = useState(false);
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    const scale = width / LAYOUT_WIDTH;
    // The view scales about its centre.
    const translateX = x + (width - LAYOUT_WIDTH) / 2;
    const translateY = y + (height - height / scale) / 2;
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="image-viewport"
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          updateViewport({ width: layout.width, height: layout.height })
        }
        style={styles.viewport}
      >
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[styles.content, { aspectRatio: viewport.imageAspectRatio }, transformStyle]}
        >
          <Image
            source={{ uri }}
            alt=""
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            onLoad={({ source }) => {
              updateViewport({ imageAspectRatio: source.width / source.height });
              setIsLoaded(true);
            }}
            style={styles.layer}
          />
        </Animated.View>
        {isLoaded && (
          <View style={styles.layer}>
            {children}
            <ScrollIndicator frame={frame} viewportHeight={viewport.height} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', width: LAYOUT_WIDTH },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
