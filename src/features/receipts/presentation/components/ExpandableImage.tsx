import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAppServices } from '@/infrastructure/device/AppServices';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/infrastructure/theme/tokens';

/** An image that opens the full-screen viewer when it is pressed. */
export function ExpandableImage({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const { ImageViewer } = useAppServices();
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('detail.image.zoom')}
        onPress={() => setIsViewerVisible(true)}
        style={styles.button}
      >
        <Image source={{ uri }} cachePolicy="memory" contentFit="contain" style={styles.image} />
        <View style={styles.indicator}>
          <Icon name="zoom-out-map" color={FIXED_COLORS.onImage} />
        </View>
      </Touchable>
      {isViewerVisible && <ImageViewer uri={uri} onClose={() => setIsViewerVisible(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, padding: SPACING.lg },
  image: { flex: 1 },
  indicator: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.buttonOnImage,
  },
});
