import { reloadAppAsync } from 'expo';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';

export function CrashScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      {Platform.OS === 'android' && <StatusBar />}
      <EmptyState
        icon="error-outline"
        variant="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button icon="refresh" label={t('common.crash.restart')} onPress={reloadAppAsync} />
      </EmptyState>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
