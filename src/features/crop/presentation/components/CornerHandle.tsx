import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Frame, Point } from '@/common/geometry';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { FIXED_COLORS } from '@/infrastructure/theme/colors';
import { RADIUS } from '@/infrastructure/theme/tokens';

import type { Corners } from '../../domain/corners';
import { HANDLE_TOUCH_SIZE, moveCorner, toFramePoint } from '../editorGeometry';
import type { AnimatedCorners } from '../hooks/useAnimatedCorners';

const CORNERS = [
  { name: 'topLeft', outward: { x: -1, y: -1 } },
  { name: 'topRight', outward: { x: 1, y: -1 } },
  { name: 'bottomRight', outward: { x: 1, y: 1 } },
  { name: 'bottomLeft', outward: { x: -1, y: 1 } },
] as const;
const MOVE_ACTIONS = ['moveUp', 'moveDown', 'moveLeft', 'moveRight'] as const;
/** How far one screen reader action moves a corner, as a fraction of the photo. */
const ACTION_STEP = 0.02;

interface CornerHandleProps {
  index: number;
  corners: Corners;
  animatedCorners: AnimatedCorners;
  frame: Frame;
  disabled: boolean;
  onChange: (corners: Corners) => void;
}

export function CornerHandle({
  index,
  corners,
  animatedCorners,
  frame,
  disabled,
  onChange,
}: CornerHandleProps): ReactNode {
  const { t } = useTranslation();
  const { name, outward } = CORNERS[index];
  const { targetCorners, displayedCorners, draggedIndex } = animatedCorners;
  const { x, y } = corners[index];
  // The corner keeps its distance from the finger, so that it does not jump under the fingertip.
  const fingerOffset = useSharedValue<Point>({ x: 0, y: 0 });

  const panGesture = Gesture.Pan()
    .withTestId(`corner-${name}`)
    .enabled(!disabled)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      const corner = targetCorners.get()[index];
      fingerOffset.set({
        x: corner.x - absoluteX / frame.width,
        y: corner.y - absoluteY / frame.height,
      });
      draggedIndex.set(index);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const point = {
        x: fingerOffset.get().x + absoluteX / frame.width,
        y: fingerOffset.get().y + absoluteY / frame.height,
      };
      targetCorners.set(moveCorner(targetCorners.get(), index, point));
    })
    .onFinalize(() => {
      'worklet';
      draggedIndex.set(null);
      scheduleOnRN(onChange, targetCorners.get());
    });

  const positionStyle = useAnimatedStyle(() => {
    const point = toFramePoint(displayedCorners.get()[index], frame);
    return { transform: [{ translateX: point.x }, { translateY: point.y }] };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const directions: Partial<Record<string, Point>> = {
      increment: outward,
      decrement: { x: -outward.x, y: -outward.y },
      moveUp: { x: 0, y: -1 },
      moveDown: { x: 0, y: 1 },
      moveLeft: { x: -1, y: 0 },
      moveRight: { x: 1, y: 0 },
    };
    const direction = directions[nativeEvent.actionName];
    if (direction === undefined || disabled) return;
    const point = { x: x + direction.x * ACTION_STEP, y: y + direction.y * ACTION_STEP };
    onChange(moveCorner(corners, index, point));
  }

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View
        accessible
        accessibilityRole="adjustable"
        aria-label={t(`crop.corners.${name}`)}
        aria-valuetext={t('crop.position', { x: Math.round(x * 100), y: Math.round(y * 100) })}
        aria-disabled={disabled}
        accessibilityHint={t('crop.cornerHint')}
        accessibilityActions={[
          { name: 'increment' },
          { name: 'decrement' },
          ...MOVE_ACTIONS.map((action) => ({ name: action, label: t(`crop.actions.${action}`) })),
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.touchArea, positionStyle]}
      >
        <View style={[styles.ring, disabled && styles.disabled]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    position: 'absolute',
    left: -HANDLE_TOUCH_SIZE / 2,
    top: -HANDLE_TOUCH_SIZE / 2,
    width: HANDLE_TOUCH_SIZE,
    height: HANDLE_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: FIXED_COLORS.onImage,
    backgroundColor: `${FIXED_COLORS.accent}66`,
    boxShadow: `0 1px 5px ${FIXED_COLORS.scrim}`,
  },
  disabled: { opacity: 0.5 },
});
