import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ZoomableImage } from '@/components/ZoomableImage';
import { getErrorCodeMessage } from '@/infrastructure/localization/errorMessages';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { ThemeProvider } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';
import { useIsTablet } from '@/infrastructure/theme/useIsTablet';

import { ExpandableImage } from './ExpandableImage';
import type { ReceiptSummary } from '../../domain/receipt';
import { useReceiptImage } from '../hooks/useReceiptImage';

interface ReceiptImagePanelProps {
  receipt: ReceiptSummary;
}

function PanelContent({ receipt }: ReceiptImagePanelProps): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const image = useReceiptImage(receipt, 'upload');
  if (image.status === 'ready') {
    // The full-screen viewer supports portrait only, so a tablet zooms in place.
    return isTablet ? (
      <View style={styles.zoomArea}>
        <ZoomableImage uri={image.uri} label={t('common.image.label')} />
      </View>
    ) : (
      <ExpandableImage uri={image.uri} />
    );
  }
  if (image.status === 'unavailable') {
    return (
      <View style={styles.placeholder}>
        <Icon name="image-not-supported" color={FIXED_COLORS.onImage} size={40} />
        <AppText weight="bold" style={styles.text}>
          {t('detail.image.unavailable')}
        </AppText>
        <AppText variant="label" color="secondaryText" style={styles.text}>
          {getErrorCodeMessage(image.errorCode, t)}
        </AppText>
        <Button variant="link" label={t('common.retry')} onPress={image.reloadImage} />
      </View>
    );
  }
  return (
    image.status === 'downloading' && (
      <View aria-live="polite" style={styles.placeholder}>
        <ActivityIndicator color={FIXED_COLORS.accent} size="large" />
        <AppText style={styles.text}>{t('detail.image.downloading')}</AppText>
      </View>
    )
  );
}

/** Fills the remaining height of its parent with the image that the expense service receives. */
export function ReceiptImagePanel({ receipt }: ReceiptImagePanelProps): ReactNode {
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.canvas}>
        <PanelContent receipt={receipt} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.imageCanvas,
  },
  zoomArea: { flex: 1, padding: SPACING.md, paddingBottom: SPACING.xs },
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  text: { textAlign: 'center' },
});
