import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ContentColumn } from '@/components/ContentColumn';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { APP_VERSION } from '@/infrastructure/config/environment';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';
import { RAISED_BUTTON_OVERHANG, useTabBarHeight } from '@/navigation/tabBarLayout';

import { AccountCard } from '../components/AccountCard';
import { DisplaySection } from '../components/DisplaySection';
import { useSignOutFlow } from '../hooks/useSignOutFlow';

const HELP_LINKS = [
  { routeName: 'Guidelines', icon: 'lightbulb', labelKey: 'settings.guidelines' },
  { routeName: 'Support', icon: 'help', labelKey: 'support.title' },
  { routeName: 'Feedback', icon: 'star', labelKey: 'support.feedback.title' },
  { routeName: 'Licenses', icon: 'description', labelKey: 'settings.licenses.title' },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestSignOut = useSignOutFlow();
  const paddingBottom = useTabBarHeight() + RAISED_BUTTON_OVERHANG;
  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <ContentColumn style={styles.sections}>
          <AccountCard />
          <DisplaySection />
          <ListSection title={t('settings.help')}>
            {HELP_LINKS.map(({ routeName, icon, labelKey }) => (
              <ListRow
                key={routeName}
                icon={icon}
                label={t(labelKey)}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </ListSection>
          <ListSection>
            <ListRow
              icon="logout"
              label={t('settings.signOut.action')}
              isDestructive
              onPress={requestSignOut}
            />
          </ListSection>
          <AppText variant="caption" color="secondaryText" style={styles.version}>
            {t('settings.version', { version: APP_VERSION })}
          </AppText>
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg, paddingTop: SPACING.lg },
  version: { textAlign: 'center' },
});
