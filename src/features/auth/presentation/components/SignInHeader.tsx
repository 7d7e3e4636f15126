import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ContentColumn } from '@/components/ContentColumn';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/infrastructure/theme/tokens';

import { SignInIllustration } from './SignInIllustration';

const LOGO = require('../../../../../assets/logo.png');

export function SignInHeader(): ReactNode {
  return (
    <LinearGradient
      colors={[FIXED_COLORS.gradientStart, FIXED_COLORS.imageCanvas]}
      style={styles.header}
    >
      <ContentColumn style={styles.brand}>
        <Image source={LOGO} alt="" style={styles.logo} />
        <AppText variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.name}>
          Reshipa
        </AppText>
      </ContentColumn>
      <View aria-hidden style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <SignInIllustration />
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: SPACING.xxl,
    borderBottomRightRadius: SPACING.xxl,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  logo: { width: 44, height: 44 },
  name: { color: FIXED_COLORS.onImage },
  illustration: { flexGrow: 1, minHeight: 120, maxHeight: 560 },
});
