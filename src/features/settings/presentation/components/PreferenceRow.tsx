import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';

interface PreferenceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A row that shows the current value of a preference and opens a sheet of its options. */
export function PreferenceRow<Value extends string>({
  icon,
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: PreferenceRowProps<Value>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectValue(value: Value): void {
    setIsSheetVisible(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={title}
        value={getLabel(selectedValue)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet title={title} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <View role="radiogroup">
          <ListSection>
            {values.map((value) => (
              <RadioRow
                key={value}
                label={getLabel(value)}
                isSelected={value === selectedValue}
                onPress={() => selectValue(value)}
              />
            ))}
          </ListSection>
        </View>
      </Sheet>
    </>
  );
}
