import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { useAccount } from '@/features/auth/presentation/hooks/useAccount';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName, role, assemblyName } = useAccount();
  // Splitting by code point keeps a surname such as 𠮷田 intact.
  const initial = [...displayName.trim()][0] ?? '';
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="headline" color="onPrimary" allowFontScaling={false}>
          {initial}
        </AppText>
      </View>
      <View style={styles.details}>
        <View style={styles.nameLine}>
          <AppText variant="heading" style={styles.name}>
            {displayName}
          </AppText>
          <Badge icon="person" variant="locked" label={t(`settings.roles.${role}`)} />
        </View>
        <AppText variant="label" color="secondaryText">
          {assemblyName}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg },
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  details: { flex: 1, gap: SPACING.xs },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
}));
