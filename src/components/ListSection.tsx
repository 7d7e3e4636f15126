import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';
import { SPACING } from '@/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A titled card that draws a separator between its children. */
export function ListSection({ title, children }: ListSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="label"
          weight="semibold"
          color="secondaryText"
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Card>
        {Children.map(Children.toArray(children), (child, index) => (
          <View style={index > 0 && styles.separator}>{child}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { marginBottom: SPACING.sm, marginLeft: SPACING.xs },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
}));
