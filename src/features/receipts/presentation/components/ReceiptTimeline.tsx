import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles, useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import type { Receipt } from '../../domain/receipt';
import { isUnsent } from '../../domain/receiptStatus';
import { formatDate } from '../formatters';

/** Keeps each step's title on one line in a third of a 320 pt phone. */
const MAX_STEP_FONT_SCALE = 1.5;

export function ReceiptTimeline({ receipt }: { receipt: Receipt }): ReactNode {
  const { language, t } = useTranslation();
  const { colors, variants } = useTheme();
  const styles = useStyles();
  // While an edit waits to be sent, `sentAt` still refers to the previous revision.
  const sentAt = isUnsent(receipt.status) ? null : receipt.sentAt;
  const isImported = receipt.status === 'imported';
  const steps = [
    {
      title: t('detail.timeline.captured'),
      caption: formatDate(receipt.createdAt, 'dayAndTime', language),
      isComplete: true,
    },
    {
      title: t('detail.timeline.sent'),
      caption: sentAt ? formatDate(sentAt, 'dayAndTime', language) : t('detail.timeline.notSent'),
      isComplete: sentAt !== null,
    },
    {
      title: t('detail.timeline.imported'),
      caption: t(isImported ? 'detail.timeline.done' : 'detail.timeline.notImported'),
      isComplete: isImported,
    },
  ];
  return (
    <Card style={styles.card}>
      {steps.map(({ title, caption, isComplete }, index) => (
        <View key={title} accessible aria-label={`${title}: ${caption}`} style={styles.step}>
          <View style={styles.marker}>
            <View style={[styles.connector, index === 0 && styles.hidden]} />
            <Icon
              name={isComplete ? 'check-circle' : 'radio-button-unchecked'}
              color={isComplete ? variants.success.text : colors.secondaryText}
            />
            <View style={[styles.connector, index === steps.length - 1 && styles.hidden]} />
          </View>
          <AppText
            variant="label"
            weight="bold"
            maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}
            style={styles.text}
          >
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}
            style={styles.text}
          >
            {caption}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingVertical: SPACING.md },
  step: { flex: 1 },
  marker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xs },
  connector: { flex: 1, height: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  text: { textAlign: 'center' },
}));
