import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS } from '@/infrastructure/theme/tokens';

import type { ReceiptSummary } from '../../domain/receipt';
import { useReceiptImage } from '../hooks/useReceiptImage';

export const THUMBNAIL_SIZE = { width: 48, height: 58 };

export function ReceiptThumbnail({ receipt }: { receipt: ReceiptSummary }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const image = useReceiptImage(receipt, 'thumbnail');
  return (
    <View aria-hidden style={styles.frame}>
      {image.status === 'ready' ? (
        <Image
          testID="receipt-thumbnail"
          source={{ uri: image.uri }}
          recyclingKey={receipt.id}
          cachePolicy="memory"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="receipt-long" color={colors.secondaryText} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.input,
  },
}));
