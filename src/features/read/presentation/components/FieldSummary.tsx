import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { MAX_AMOUNT_FONT_SCALE, SPACING } from '@/infrastructure/theme/tokens';

import { ConfidenceBadge } from './ConfidenceBadge';
import type { FieldRowContent } from '../hooks/useFieldRowContent';
import type { FieldState } from '../hooks/useReceiptForm';

/** On a narrower window, or with larger text, the value needs the width of the whole row. */
const MIN_WIDTH_FOR_TRAILING_BADGE = 385;
const MAX_FONT_SCALE_FOR_TRAILING_BADGE = 1.1;

interface FieldSummaryProps {
  state: FieldState;
  content: FieldRowContent;
  caption: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** The part of a row that shows its value and selects it. */
export function FieldSummary({
  state,
  content,
  caption,
  isSelected,
  onPress,
}: FieldSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasTrailingBadge =
    width >= MIN_WIDTH_FOR_TRAILING_BADGE && fontScale <= MAX_FONT_SCALE_FOR_TRAILING_BADGE;
  const isAmount = state.field === 'amount';
  const percent = content.isReading ? null : state.confidencePercent;
  const labelParts = [
    content.caption,
    content.valueText || content.placeholder,
    percent !== null && t('read.row.confidence', { percent }),
  ];
  const badge = content.isReading ? (
    <ActivityIndicator color={colors.link} />
  ) : (
    <ConfidenceBadge status={state} />
  );
  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      aria-busy={content.isReading}
      onPress={onPress}
      style={styles.summary}
    >
      <View style={styles.texts}>
        <View style={styles.captionLine}>
          {caption}
          {!hasTrailingBadge && badge}
        </View>
        {content.valueText === '' ? (
          <AppText variant="label" weight="semibold" color="secondaryText">
            {content.placeholder}
          </AppText>
        ) : (
          <AppText
            variant={isAmount ? 'headline' : 'subtitle'}
            weight="bold"
            color={isAmount ? 'primary' : 'text'}
            maxFontSizeMultiplier={isAmount ? MAX_AMOUNT_FONT_SCALE : undefined}
          >
            {content.valueText}
          </AppText>
        )}
      </View>
      {hasTrailingBadge && badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 66,
    paddingLeft: SPACING.md,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  captionLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
