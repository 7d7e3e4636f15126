import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/form/FieldError';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { type Feedback, RATINGS } from '../../domain/supportForms';

export function RatingField({ control }: { control: Control<Feedback> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'rating' });
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subtitle" weight="bold" style={styles.text}>
        {t('support.feedback.question')}
      </AppText>
      <View role="radiogroup" style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={t('support.feedback.star', {
              count: rating,
              description: t(`support.feedback.ratings.${rating}`),
            })}
            onPress={() => onChange(rating)}
          >
            <Icon
              name={rating <= value ? 'star' : 'star-border'}
              color={rating <= value ? FIXED_COLORS.highlight : colors.secondaryText}
              size={50}
            />
          </Touchable>
        ))}
      </View>
      {error ? (
        <FieldError message={t('support.feedback.ratingRequired')} />
      ) : (
        <AppText color="secondaryText" style={styles.text}>
          {t(value ? `support.feedback.ratings.${value}` : 'support.feedback.noRating')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  stars: { flexDirection: 'row' },
  text: { textAlign: 'center' },
});
