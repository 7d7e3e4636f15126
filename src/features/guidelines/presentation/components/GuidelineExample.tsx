import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { FIXED_COLORS, THEMES } from '@/infrastructure/theme/colors';
import { RADIUS } from '@/infrastructure/theme/tokens';

import { SCENE_SIZE } from './GuidelineScenes';

interface GuidelineExampleProps {
  isGood: boolean;
  description: string;
  /** SVG elements in a coordinate system of `SCENE_SIZE`. */
  children: ReactNode;
}

export function GuidelineExample({
  isGood,
  description,
  children,
}: GuidelineExampleProps): ReactNode {
  const markColor = THEMES.light.variants[isGood ? 'success' : 'error'].text;
  return (
    <View accessible role="img" aria-label={description} style={styles.example}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_SIZE.width} ${SCENE_SIZE.height}`}>
        {children}
      </Svg>
      <View style={[styles.mark, { backgroundColor: markColor }]}>
        <Icon name={isGood ? 'check' : 'close'} color={FIXED_COLORS.onImage} size={16} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  example: {
    flex: 1,
    aspectRatio: SCENE_SIZE.width / SCENE_SIZE.height,
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: '#2E353F',
  },
  mark: {
    position: 'absolute',
    top: 6,
    left: 6,
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: FIXED_COLORS.onImage,
  },
});
