import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { StackHeader } from '@/components/StackHeader';
import type { ReceiptImageState } from '@/features/receipts/presentation/hooks/useReceiptImage';
import { getErrorCodeMessage } from '@/infrastructure/localization/errorMessages';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { ThemeProvider } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { ReceiptCanvas } from './ReceiptCanvas';
import type { ReceiptEditor } from '../hooks/useReceiptEditor';

interface ImagePaneProps {
  image: ReceiptImageState;
  editor: ReceiptEditor;
  onMenuPress: () => void;
}

/** The dark part of Read: the header and the receipt image. */
export function ImagePane({ image, editor, onMenuPress }: ImagePaneProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeProvider scheme="dark">
      <StackHeader title={t('read.title')}>
        <IconButton icon="more-horiz" label={t('read.menu.title')} onPress={onMenuPress} />
      </StackHeader>
      {image.status === 'ready' && <ReceiptCanvas uri={image.uri} editor={editor} />}
      {image.status === 'downloading' && (
        <ActivityIndicator size="large" color={FIXED_COLORS.accent} style={styles.placeholder} />
      )}
      {image.status === 'unavailable' && (
        <View style={styles.placeholder}>
          <AppText style={styles.message}>{getErrorCodeMessage(image.errorCode, t)}</AppText>
          <Button variant="link" label={t('common.retry')} onPress={image.reloadImage} />
        </View>
      )}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  message: { textAlign: 'center' },
});
