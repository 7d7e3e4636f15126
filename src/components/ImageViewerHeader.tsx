import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { IconButton } from './IconButton';

interface ImageViewerHeaderProps {
  onClose: () => void;
}

export function ImageViewerHeader({ onClose }: ImageViewerHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      icon="close"
      variant="overlay"
      label={t('common.close')}
      onPress={onClose}
      style={[styles.closeButton, { marginTop: insets.top + SPACING.sm }]}
    />
  );
}

const styles = StyleSheet.create({
  closeButton: { alignSelf: 'flex-end', marginRight: SPACING.lg },
});
