import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import type { Translate } from '@/infrastructure/localization/translator';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/infrastructure/theme/tokens';

import type { ReceiptEditor } from '../hooks/useReceiptEditor';

interface ReadHintProps {
  editor: ReceiptEditor;
  /** True while a horizontal drag scrolls the image instead of drawing a box. */
  requiresLongPress: boolean;
}

function getHint(
  { editor, requiresLongPress }: ReadHintProps,
  t: Translate,
): { icon: IconName; text: string } {
  if (!editor.isOnline) return { icon: 'cloud-off', text: t('read.hints.offline') };
  if (editor.isAutoReading) return { icon: 'auto-awesome', text: t('read.hints.reading') };
  if (!editor.selectedField) return { icon: 'fact-check', text: t('read.hints.review') };
  const key = requiresLongPress ? 'read.hints.tapOrHold' : 'read.hints.tapOrDrag';
  return { icon: 'touch-app', text: t(key, { field: t(`common.fields.${editor.selectedField}`) }) };
}

/** The chip under the image that says what a touch on the image does. */
export function ReadHint(props: ReadHintProps): ReactNode {
  const { t } = useTranslation();
  const { icon, text } = getHint(props, t);
  return (
    <View style={styles.chip}>
      <Icon name={icon} color={FIXED_COLORS.accent} size={18} />
      <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.buttonOnImage,
  },
  text: { flexShrink: 1, color: FIXED_COLORS.onImage },
});
