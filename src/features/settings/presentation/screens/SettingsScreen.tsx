import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ContentColumn } from '@/components/ContentColumn';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { Touchable } from '@/components/Touchable';
import { APP_VERSION } from '@/infrastructure/config/environment';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { MIN_TOUCH_SIZE, SPACING } from '@/infrastructure/theme/tokens';
import { useTabBarInset } from '@/navigation/tabBarLayout';

import { AccountCard } from '../components/AccountCard';
import { DisplaySection } from '../components/DisplaySection';
import { useSignOutFlow } from '../hooks/useSignOutFlow';

const HELP_LINKS = [
  { routeName: 'Guidelines', icon: 'lightbulb', labelKey: 'guidelines.title' },
  { routeName: 'Support', icon: 'help', labelKey: 'support.title' },
  { routeName: 'Feedback', icon: 'star', labelKey: 'support.feedback.title' },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestSignOut = useSignOutFlow();
  const paddingBottom = useTabBarInset();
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
          <View style={styles.footer}>
            <AppText variant="label" color="secondaryText">
              {t('settings.version', { version: APP_VERSION })}
            </AppText>
            <Touchable onPress={() => navigation.navigate('Licenses')} style={styles.link}>
              <AppText variant="label" weight="semibold" color="link">
                {t('settings.licenses.link')}
              </AppText>
            </Touchable>
          </View>
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md, paddingTop: SPACING.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
