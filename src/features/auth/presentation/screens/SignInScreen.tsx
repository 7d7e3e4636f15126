import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ContentColumn } from '@/components/ContentColumn';
import { IconTile } from '@/components/IconTile';
import { RowText } from '@/components/RowText';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import type { Database } from '@/infrastructure/database/Database';
import { useAppServices } from '@/infrastructure/device/AppServices';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { SPACING } from '@/infrastructure/theme/tokens';

import { signIn } from '../../data/sessionStore';
import { SignInHeader } from '../components/SignInHeader';

const BENEFITS = [
  { name: 'crop', icon: 'crop-free' },
  { name: 'read', icon: 'auto-awesome' },
  { name: 'send', icon: 'cloud-upload' },
] as const;

/** The narrowest window in which the Japanese headline fits on one line at its full size. */
const HEADLINE_WINDOW_WIDTH = 388;

interface SignInScreenProps {
  database: Database;
  isSessionExpired: boolean;
}

export function SignInScreen({ database, isSessionExpired }: SignInScreenProps): ReactNode {
  const { t } = useTranslation();
  const { tokenStore, signInRedirectUri } = useAppServices();
  const insets = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < HEADLINE_WINDOW_WIDTH;
  const [isLinking, setIsLinking] = useState(false);

  async function linkAccount(): Promise<void> {
    setIsLinking(true);
    const result = await signIn({ database, tokenStore }, signInRedirectUri);
    if (result !== 'signedIn') {
      setIsLinking(false);
      showToast({ variant: 'error', message: t(`auth.${result}`) });
    }
  }

  return (
    <Screen hasDarkHeader>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <SignInHeader />
        <ContentColumn style={styles.introduction}>
          {isSessionExpired && (
            <Banner variant="warning" icon="lock-clock" message={t('auth.sessionExpired')} />
          )}
          <AppText role="heading" variant={isNarrow ? 'heading' : 'headline'} color="primary">
            {t('auth.headline')}
          </AppText>
          {BENEFITS.map(({ name, icon }) => (
            <View key={name} style={styles.benefit}>
              <IconTile icon={icon} />
              <RowText label={t(`auth.benefits.${name}`)} />
            </View>
          ))}
        </ContentColumn>
      </ScrollView>
      <ContentColumn style={[styles.footer, { marginBottom: insets.bottom }]}>
        <Button
          icon="link"
          label={t(isLinking ? 'auth.linking' : 'auth.linkAccount')}
          isLoading={isLinking}
          onPress={linkAccount}
        />
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {t('auth.accountRequired')}
        </AppText>
      </ContentColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: FIXED_COLORS.gradientStart },
  scrollContent: { flexGrow: 1 },
  introduction: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  note: { textAlign: 'center' },
});
