import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListSection } from '@/components/ListSection';
import { Touchable } from '@/components/Touchable';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { useTheme } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

const FAQ_TOPICS = [
  'import',
  'offline',
  'misread',
  'edit',
  'failed',
  'duplicate',
  'paper',
  'newDevice',
  'session',
] as const;

function FaqItem({ topic }: { topic: (typeof FAQ_TOPICS)[number] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <AppText weight={isExpanded ? 'bold' : 'regular'} style={styles.question}>
          {t(`support.faq.${topic}.question`)}
        </AppText>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color={colors.secondaryText} />
      </Touchable>
      {isExpanded && (
        <AppText color="secondaryText" style={styles.answer}>
          {t(`support.faq.${topic}.answer`)}
        </AppText>
      )}
    </>
  );
}

export function FaqList(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListSection title={t('support.faq.title')}>
      {FAQ_TOPICS.map((topic) => (
        <FaqItem key={topic} topic={topic} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 14,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  question: { flex: 1 },
  answer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
