import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { SPACING } from '@/infrastructure/theme/tokens';

import type { CornersError } from '../../domain/corners';

export type DetectionStatus = 'detecting' | 'detected' | 'notDetected';

export type CropStatusName =
  DetectionStatus | CornersError | 'flattening' | 'flatteningFailed' | 'storageFull';

/** Fits two lines, so that a change of status seldom resizes the photo. */
export const STATUS_MIN_HEIGHT = 56;

export function CropStatus({ status }: { status: CropStatusName }): ReactNode {
  const { t } = useTranslation();
  const message = t(
    status === 'storageFull' ? 'errors.codes.storage_full' : `crop.statuses.${status}`,
  );
  useAnnouncement(message);

  switch (status) {
    case 'detecting':
    case 'detected':
    case 'flattening':
      return (
        <View style={[styles.status, styles.caption]}>
          {status !== 'detected' && <ActivityIndicator color={FIXED_COLORS.accent} />}
          <AppText color="secondaryText" style={styles.captionText}>
            {message}
          </AppText>
        </View>
      );
    case 'notDetected':
      return <Banner variant="info" icon="open-with" message={message} style={styles.status} />;
    default:
      return (
        <Banner variant="error" icon="error-outline" message={message} style={styles.status} />
      );
  }
}

const styles = StyleSheet.create({
  status: { minHeight: STATUS_MIN_HEIGHT },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  captionText: { flexShrink: 1, textAlign: 'center' },
});
