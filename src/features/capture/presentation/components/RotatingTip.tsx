import { type ReactNode, useEffect, useState } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';

import { Chip } from './Chip';

const TIPS = [
  { name: 'glare', icon: 'wb-sunny' },
  { name: 'background', icon: 'contrast' },
  { name: 'clutter', icon: 'receipt' },
  { name: 'framing', icon: 'crop-free' },
  { name: 'distance', icon: 'straighten' },
] as const;
const TIP_INTERVAL_MS = 5000;

export function RotatingTip({ isPaused }: { isPaused: boolean }): ReactNode {
  const { t } = useTranslation();
  const [tipIndex, setTipIndex] = useState(0);

  useEffect(() => {
    if (isPaused) return undefined;
    const timer = setInterval(
      () => setTipIndex((index) => (index + 1) % TIPS.length),
      TIP_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isPaused]);

  const { name, icon } = TIPS[tipIndex];
  return (
    <Animated.View key={name} testID="capture-tip" entering={FadeIn}>
      <Chip
        icon={<Icon name={icon} color={FIXED_COLORS.accent} size={20} />}
        label={t(`capture.tips.${name}`)}
      />
    </Animated.View>
  );
}
