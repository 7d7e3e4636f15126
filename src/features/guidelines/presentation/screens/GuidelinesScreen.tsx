import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/ContentColumn';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { GUIDELINE_NAMES } from '../../domain/guidelineNames';
import { GuidelineCard } from '../components/GuidelineCard';

export function GuidelinesScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <StackHeader title={t('guidelines.title')} />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}>
        <ContentColumn style={styles.cards}>
          {GUIDELINE_NAMES.map((name, index) => (
            <GuidelineCard key={name} name={name} index={index} />
          ))}
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
