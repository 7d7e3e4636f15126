import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import type { IconName } from '@/components/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';

import { STATUS_MIN_HEIGHT } from './CropStatus';
import type { PhotoHint } from '../../domain/analyzePhoto';

const ICONS: Record<PhotoHint, IconName> = {
  blur: 'blur-on',
  glare: 'flare',
  dark: 'brightness-low',
  edgeOutside: 'crop-free',
};

/** A warning about the photo, with an arrow that points down at the Retake button. */
export function PhotoHintCallout({ hint }: { hint: PhotoHint }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t(`crop.hints.${hint}`);
  useAnnouncement(message);
  return (
    <View>
      <View style={styles.arrow} />
      <Banner variant="warning" icon={ICONS[hint]} message={message} style={styles.banner} />
    </View>
  );
}

const useStyles = createThemedStyles(({ variants }) => ({
  banner: { minHeight: STATUS_MIN_HEIGHT },
  arrow: {
    position: 'absolute',
    left: '18%',
    bottom: -6,
    width: 16,
    height: 16,
    borderRadius: 3,
    backgroundColor: variants.warning.fill,
    transform: [{ rotate: '45deg' }],
  },
}));
