import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastPosition } from 'react-native-toast-message';

import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SHADOWS, SPACING } from '@/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { Card } from './Card';
import { ContentColumn } from './ContentColumn';
import { Icon } from './Icon';

const ICONS = { success: 'check-circle', error: 'error', info: 'info' } as const;
const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;
/** Keeps the toast clear of the main button and of the raised Capture button. */
const BOTTOM_OFFSET = 108;

interface ToastOptions {
  variant: keyof typeof ICONS;
  message: string;
  action?: Action;
  position?: ToastPosition;
}

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'card',
    position: options.position ?? 'bottom',
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    props: options,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ variant, message, action }: ToastOptions): ReactNode {
  const { variants } = useTheme();

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <ContentColumn>
      <Card style={styles.card}>
        <Icon name={ICONS[variant]} color={variants[variant].text} />
        <AppText style={styles.message}>{message}</AppText>
        {action && <Button variant="link" label={action.label} onPress={handleActionPress} />}
      </Card>
    </ContentColumn>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  card: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="card"
      topOffset={insets.top + SPACING.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    minHeight: 56,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    boxShadow: SHADOWS.raised,
  },
  // With large text, the action wraps below the message.
  message: { flexGrow: 1, width: '55%', paddingVertical: SPACING.md },
});
