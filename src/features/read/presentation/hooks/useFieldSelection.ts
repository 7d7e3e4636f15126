import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import type { FieldName } from '@/features/receipts/domain/receipt';

export interface FieldSelection {
  /** The row that a tap or box on the image fills. */
  selectedField: FieldName | null;
  /** The selected row while its text input is open, otherwise null. */
  editingField: FieldName | null;
  selectField: (field: FieldName | null) => void;
  startEditing: (field: FieldName) => void;
  stopEditing: () => void;
}

export function useFieldSelection(onEditingEnd: (field: FieldName) => void): FieldSelection {
  const isFocused = useIsFocused();
  const [selectedField, setSelectedField] = useState<FieldName | null>(null);
  const [editingField, setEditingField] = useState<FieldName | null>(null);

  function stopEditing(): void {
    if (editingField === null) return;
    Keyboard.dismiss();
    setEditingField(null);
    onEditingEnd(editingField);
  }

  function selectField(field: FieldName | null): void {
    stopEditing();
    setSelectedField(field);
  }

  function startEditing(field: FieldName): void {
    selectField(field);
    setEditingField(field);
  }

  // Android Back closes the yen keypad before it leaves the screen, as it does a keyboard.
  const handleBackPress = useEffectEvent(() => {
    stopEditing();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || editingField === null) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused, editingField]);

  return { selectedField, editingField, selectField, startEditing, stopEditing };
}
