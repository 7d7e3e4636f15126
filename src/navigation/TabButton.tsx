import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Action } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';

import { TAB_ROW_HEIGHT } from './tabBarLayout';
import { TabLabel } from './TabLabel';

interface TabButtonProps extends Action {
  icon: IconName;
  isSelected: boolean;
  accessibilityLabel?: string;
  badgeCount?: number;
}

export function TabButton({
  icon,
  label,
  onPress,
  isSelected,
  accessibilityLabel = label,
  badgeCount = 0,
}: TabButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={icon} color={isSelected ? colors.primary : colors.secondaryText} size={26} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText variant="caption" weight="bold" color="surface" allowFontScaling={false}>
              {badgeCount > 9 ? '9+' : String(badgeCount)}
            </AppText>
          </View>
        )}
      </View>
      <TabLabel label={label} isSelected={isSelected} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ variants }) => ({
  tab: { flex: 1, height: TAB_ROW_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.md,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: variants.error.text,
  },
}));
