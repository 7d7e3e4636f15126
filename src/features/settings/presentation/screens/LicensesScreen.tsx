import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { ContentColumn } from '@/components/ContentColumn';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { StackHeader } from '@/components/StackHeader';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

// `scripts/generateLicenses.ts` writes this file after each install.
import catalog from '../../data/generated/licenses.json';
import { type LicensedPackage, unwrapLines } from '../../domain/licenses';

function formatSummary({ version, license }: LicensedPackage): string {
  return license === null ? version : `${version} · ${license}`;
}

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);
  return (
    <Screen>
      <StackHeader title={t('settings.licenses.title')} />
      <FlashList
        data={catalog.packages}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        ListHeaderComponent={
          <ContentColumn style={styles.introduction}>
            <AppText color="secondaryText">{t('settings.licenses.introduction')}</AppText>
          </ContentColumn>
        }
        renderItem={({ item }) => (
          <ContentColumn>
            <Touchable onPress={() => setSelectedPackage(item)} style={styles.row}>
              <View style={styles.texts}>
                <AppText weight="semibold">{item.name}</AppText>
                <AppText variant="label" color="secondaryText">
                  {formatSummary(item)}
                </AppText>
              </View>
              <Icon name="chevron-right" color={colors.secondaryText} />
            </Touchable>
          </ContentColumn>
        )}
      />
      {selectedPackage && (
        <Sheet isVisible title={selectedPackage.name} onClose={() => setSelectedPackage(null)}>
          <AppText color="secondaryText">{formatSummary(selectedPackage)}</AppText>
          <AppText selectable variant="label">
            {unwrapLines(catalog.texts[selectedPackage.textIndex]) || t('settings.licenses.noText')}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  introduction: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1 },
}));
