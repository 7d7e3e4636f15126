import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { RADIUS, SHADOWS } from '@/infrastructure/theme/tokens';

import { useShutterStore } from '../shutterStore';

const SHUTTER_SIZE = 76;

export function ShutterButton(): ReactNode {
  const { t } = useTranslation();
  const { onPress, isCapturing } = useShutterStore();

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    onPress?.();
  }

  return (
    <Touchable
      aria-label={t('capture.shutter')}
      aria-busy={isCapturing}
      disabled={onPress === null}
      onPress={handlePress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isCapturing && <ActivityIndicator color={FIXED_COLORS.imageCanvas} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: FIXED_COLORS.onImage,
    backgroundColor: FIXED_COLORS.imageCanvas,
    boxShadow: SHADOWS.raised,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.onImage,
  },
});
