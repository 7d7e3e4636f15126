import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title: string;
  /** An icon button at the trailing edge. */
  children?: ReactNode;
}

/** The header of a pushed screen: Back, the title and one optional action. */
export function StackHeader({ title, children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton icon="arrow-back-ios-new" label={t('common.back')} onPress={navigation.goBack} />
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: MIN_TOUCH_SIZE },
});
