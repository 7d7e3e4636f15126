import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export const ICON_FONT_SOURCES = MaterialIcons.font;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** A decorative glyph. Screen readers get the label of the control around it. */
export function Icon({ name, color, size = 24 }: IconProps): ReactNode {
  return <MaterialIcons name={name} color={color} size={size} aria-hidden />;
}
