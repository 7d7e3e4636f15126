import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ContentColumn } from '@/components/ContentColumn';
import { useIsOnline } from '@/infrastructure/api/useIsOnline';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View style={styles.background}>
      <ContentColumn>
        <Banner
          icon="cloud-off"
          variant="neutral"
          message={t('receipts.offline')}
          style={styles.banner}
        />
      </ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ variants }) => ({
  background: { backgroundColor: variants.neutral.fill },
  banner: { paddingHorizontal: 0 },
}));
