import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { FieldName } from '@/features/receipts/domain/receipt';
import { createThemedStyles } from '@/infrastructure/theme/ThemeProvider';
import { RADIUS, SPACING } from '@/infrastructure/theme/tokens';
import { useHasLargeText } from '@/infrastructure/theme/useHasLargeText';
import { useIsTablet } from '@/infrastructure/theme/useIsTablet';

import { FieldRow } from './FieldRow';
import { KEYPAD_HEIGHT } from './YenKeypad';
import { FIELD_NAMES } from '../../domain/fields';
import type { ReceiptEditor } from '../hooks/useReceiptEditor';

/** The height of one edited row with its margins: a fixed part, and text at a font scale of 1. */
const ROW_PADDING_HEIGHT = 64;
const ROW_TEXT_HEIGHT = 44;

interface FieldListProps {
  editor: ReceiptEditor;
  header: ReactNode;
  /** Fixed below the list, unless large text would then leave no room for the rows. */
  footer: ReactNode;
}

/** The three rows. When they do not fit, as above a keyboard, the selected row stays in view. */
export function FieldList({ editor, header, footer }: FieldListProps): ReactNode {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [rowOffsets, setRowOffsets] = useState<Partial<Record<FieldName, number>>>({});
  const selectedRowOffset = editor.selectedField && rowOffsets[editor.selectedField];
  const keypadHeight = editor.editingField === 'amount' ? KEYPAD_HEIGHT : 0;
  const minHeight = ROW_PADDING_HEIGHT + ROW_TEXT_HEIGHT * fontScale + keypadHeight;

  useEffect(() => {
    if (selectedRowOffset) scrollViewRef.current?.scrollTo({ y: selectedRowOffset - SPACING.sm });
  }, [selectedRowOffset, height, contentHeight]);

  return (
    <>
      <View style={isTablet ? styles.tabletList : [styles.phoneList, { minHeight }]}>
        <ScrollView
          ref={scrollViewRef}
          testID="field-list"
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
          keyboardShouldPersistTaps="always"
          alwaysBounceVertical={false}
          persistentScrollbar
        >
          <View style={styles.content}>
            {header}
            {FIELD_NAMES.map((field) => (
              <View
                key={field}
                onLayout={({ nativeEvent: { layout } }) =>
                  setRowOffsets((offsets) => ({ ...offsets, [field]: layout.y }))
                }
              >
                <FieldRow field={field} editor={editor} />
              </View>
            ))}
          </View>
          {hasLargeText && footer}
        </ScrollView>
      </View>
      {!hasLargeText && footer}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // With `flex: 1`, Yoga would keep the phone layout's height after a rotation.
  tabletList: { flexGrow: 1, flexShrink: 1 },
  phoneList: {
    // The list shrinks to its minimum before the image pane above it starts to.
    flexShrink: 1000,
    overflow: 'hidden',
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
}));
