import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useFailedCount } from '@/features/receipts/presentation/hooks/useReceiptQueries';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { ThemeProvider, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { MAX_CONTENT_WIDTH } from '@/infrastructure/theme/tokens';

import { CaptureTabButton } from './CaptureTabButton';
import { TabBarBackground } from './TabBarBackground';
import { RAISED_BUTTON_OVERHANG, useTabBarHeight } from './tabBarLayout';
import { TabButton } from './TabButton';

/** iOS has no trait for `tab` or `tablist`; VoiceOver recognises tabs by a `tabbar` parent. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const height = useTabBarHeight();
  const failedCount = useFailedCount();
  const selectedName = state.routes[state.index].name;
  const isCaptureSelected = selectedName === 'Capture';
  // The container includes the overhang, because Android delivers no touches outside a parent.
  return (
    <ThemeProvider scheme={isCaptureSelected ? 'dark' : scheme}>
      <View style={[styles.container, { height: height + RAISED_BUTTON_OVERHANG }]}>
        <TabBarBackground height={height} isNotchTransparent={isCaptureSelected} />
        <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} style={styles.row}>
          <TabButton
            icon="receipt-long"
            label={t('common.tabs.receipts')}
            accessibilityLabel={
              failedCount > 0
                ? t('common.tabs.receiptsWithFailures', { count: failedCount })
                : undefined
            }
            badgeCount={failedCount}
            isSelected={selectedName === 'Receipts'}
            onPress={() => navigation.navigate('Receipts')}
          />
          <CaptureTabButton
            label={t('common.tabs.capture')}
            isSelected={isCaptureSelected}
            onPress={() => navigation.navigate('Capture')}
          />
          <TabButton
            icon="settings"
            label={t('common.tabs.settings')}
            isSelected={selectedName === 'Settings'}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    pointerEvents: 'box-none',
  },
});
