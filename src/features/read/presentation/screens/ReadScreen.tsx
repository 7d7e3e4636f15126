import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { useReceipt } from '@/features/receipts/presentation/hooks/useReceiptQueries';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import type { RootScreenProps } from '@/navigation/routes';

import { ReadContent } from '../components/ReadContent';

export function ReadScreen({ route, navigation }: RootScreenProps<'Read'>): ReactNode {
  const { data: receipt, error } = useReceipt(route.params.receiptId);
  const isFocused = useIsFocused();
  const isDeleted = receipt === null;

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  if (error) throw error;
  return (
    <Screen hasDarkHeader style={!receipt && styles.loading}>
      {/* A re-crop changes the key, which drops the zoom and the reads of the previous image. */}
      {receipt && <ReadContent key={`${receipt.id}/${receipt.images.reading}`} receipt={receipt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ loading: { backgroundColor: FIXED_COLORS.imageCanvas } });
