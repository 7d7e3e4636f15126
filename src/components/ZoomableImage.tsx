import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { ImageViewport } from './zoom/ImageViewport';
import { useImageZoom } from './zoom/useImageZoom';
import { ZoomButton } from './zoom/ZoomButton';

interface ZoomableImageProps {
  uri: string;
  label: string;
}

/** Fills its parent with an image that a pinch or a button zooms and a drag scrolls. */
export function ZoomableImage({ uri, label }: ZoomableImageProps): ReactNode {
  const imageZoom = useImageZoom();
  const { pinchGesture, scrollBy } = imageZoom;
  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      scrollBy({ x: changeX, y: changeY });
    });
  const gesture = Gesture.Simultaneous(pinchGesture, panGesture);
  return (
    <View style={styles.container}>
      <ImageViewport uri={uri} label={label} imageZoom={imageZoom} gesture={gesture} />
      <ZoomButton imageZoom={imageZoom} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch' },
  button: { alignSelf: 'center' },
});
