import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { ContentColumn } from '@/components/ContentColumn';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { SPACING } from '@/infrastructure/theme/tokens';

import { Chip } from './Chip';

export function CaptureHeader({ errorMessage }: { errorMessage: string | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  useAnnouncement(errorMessage);
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <Touchable onPress={() => navigation.navigate('Guidelines')} style={styles.link}>
        <Chip
          icon={<Icon name="help-outline" color={FIXED_COLORS.onImage} size={20} />}
          label={t('guidelines.title')}
        />
      </Touchable>
      {errorMessage !== null && (
        <ContentColumn>
          <Banner variant="error" icon="error-outline" message={errorMessage} />
        </ContentColumn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // `zIndex` keeps the header above the shadow of the guide.
  header: { zIndex: 1, gap: SPACING.sm, paddingTop: SPACING.md, pointerEvents: 'box-none' },
  link: { alignSelf: 'flex-end', marginHorizontal: SPACING.lg },
});
