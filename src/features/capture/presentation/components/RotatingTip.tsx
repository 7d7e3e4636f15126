import { type ReactNode, useEffect, useState } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/Icon';
import { GUIDELINE_NAMES, type GuidelineName } from '@/features/guidelines/domain/guidelineNames';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';

import { Chip } from './Chip';

const ICONS: Record<GuidelineName, IconName> = {
  glare: 'wb-sunny',
  background: 'contrast',
  clutter: 'receipt',
  framing: 'crop-free',
  distance: 'straighten',
};
const TIP_INTERVAL_MS = 5000;

export function RotatingTip({ isPaused }: { isPaused: boolean }): ReactNode {
  const { t } = useTranslation();
  const [tipIndex, setTipIndex] = useState(0);

  useEffect(() => {
    if (isPaused) return undefined;
    const timer = setInterval(
      () => setTipIndex((index) => (index + 1) % GUIDELINE_NAMES.length),
      TIP_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPaused]);

  const name = GUIDELINE_NAMES[tipIndex];
  return (
    <Animated.View key={name} testID="capture-tip" entering={FadeIn}>
      <Chip
        icon={<Icon name={ICONS[name]} color={FIXED_COLORS.accent} size={20} />}
        label={t(`capture.tips.${name}`)}
      />
    </Animated.View>
  );
}
