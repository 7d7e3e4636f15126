import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { ContentColumn } from '@/components/ContentColumn';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';
import { useIsTablet } from '@/infrastructure/theme/useIsTablet';
import type { RootScreenProps } from '@/navigation/routes';

import { ConflictNotice } from '../components/ConflictNotice';
import { DetailActions } from '../components/DetailActions';
import { LoadError } from '../components/LoadError';
import { ReceiptImagePanel } from '../components/ReceiptImagePanel';
import { ReceiptTimeline } from '../components/ReceiptTimeline';
import { ReceiptValuesCard } from '../components/ReceiptValuesCard';
import { StatusNotice } from '../components/StatusNotice';
import { useReceipt } from '../hooks/useReceiptQueries';

const MAX_VALUES_PANE_WIDTH = 400;

function DetailContent({ navigation, route }: RootScreenProps<'Detail'>): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { data: receipt, error, refetch } = useReceipt(route.params.receiptId);
  if (receipt === undefined) return error && <LoadError error={error} onRetry={refetch} />;
  if (receipt === null) {
    return (
      <EmptyState
        icon="delete-outline"
        variant="neutral"
        title={t('detail.notFound.title')}
        message={t('detail.notFound.message')}
      >
        <Button label={t('common.close')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.panes}>
      {isTablet && (
        <View style={styles.imagePane}>
          <ReceiptImagePanel receipt={receipt} />
        </View>
      )}
      <View style={isTablet ? styles.tabletValuesPane : styles.phonePane}>
        <ScrollView contentContainerStyle={styles.scrollContent} alwaysBounceVertical={false}>
          <ContentColumn style={styles.cards}>
            <ConflictNotice
              receipt={receipt}
              onSentAsNew={(receiptId) => navigation.setParams({ receiptId })}
            />
            <StatusNotice receipt={receipt} />
            {!isTablet && <ReceiptImagePanel receipt={receipt} />}
            <ReceiptValuesCard receipt={receipt} />
            <ReceiptTimeline receipt={receipt} />
          </ContentColumn>
        </ScrollView>
        <DetailActions receipt={receipt} />
      </View>
    </View>
  );
}

export function DetailScreen(screenProps: RootScreenProps<'Detail'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen style={{ paddingBottom: Math.max(insets.bottom, SPACING.lg) }}>
      <StackHeader title={t('detail.title')} />
      <DetailContent {...screenProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  imagePane: { flex: 1, paddingLeft: SPACING.lg },
  tabletValuesPane: { width: '44%', maxWidth: MAX_VALUES_PANE_WIDTH },
  phonePane: { width: '100%' },
  scrollContent: { flexGrow: 1 },
  cards: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.xs },
});
