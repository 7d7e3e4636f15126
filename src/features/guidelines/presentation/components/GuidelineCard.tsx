import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { GuidelineExample } from './GuidelineExample';
import { BAD_SCENES, SceneReceipt } from './GuidelineScenes';
import type { GuidelineName } from '../../domain/guidelineNames';

export function GuidelineCard({ name, index }: { name: GuidelineName; index: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.examples}>
        <GuidelineExample isGood description={t('guidelines.goodExample')}>
          <SceneReceipt />
        </GuidelineExample>
        <GuidelineExample isGood={false} description={t(`guidelines.${name}.badExample`)}>
          {BAD_SCENES[name]}
        </GuidelineExample>
      </View>
      <AppText
        role="heading"
        variant="heading"
      >{`${index + 1}. ${t(`guidelines.${name}.title`)}`}</AppText>
      <AppText color="secondaryText">{t(`guidelines.${name}.tip`)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.md },
  examples: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.sm },
});
