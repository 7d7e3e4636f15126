import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import type {
  DraftValues,
  FieldName,
  FieldRead,
  Receipt,
  ReceiptValues,
} from '@/features/receipts/domain/receipt';
import type { FieldEdit } from '@/features/receipts/domain/receiptEdits';
import { useReceiptCommands } from '@/features/receipts/presentation/hooks/useReceiptCommands';
import { useToday } from '@/hooks/useToday';

import { useReadToasts } from './useReadToasts';
import { useRememberedPayee } from './useRememberedPayee';
import { type AutoRead, listAutoReadEdits } from '../../domain/autoRead';
import {
  createFieldEdit,
  FIELD_NAMES,
  findFieldRead,
  getFieldTexts,
  parseFieldTexts,
} from '../../domain/fields';
import { getReadStatus, type ReadStatus } from '../../domain/fieldStatus';
import { createReceiptSchema, type ValidationError } from '../../domain/receiptSchema';

export type FieldState = FieldEdit & ReadStatus & { text: string; error?: ValidationError };

export interface ReceiptForm {
  today: string;
  fields: Record<FieldName, FieldState>;
  values: DraftValues;
  /** Without `fieldRead`, the row keeps the region of its previous read. */
  setText: (field: FieldName, text: string, fieldRead?: FieldRead) => void;
  /** Fills the empty rows except `editingField`, and returns the edits that it made. */
  applyAutoRead: (autoRead: AutoRead, editingField: FieldName | null) => FieldEdit[];
  validateField: (field: FieldName) => void;
  submitForm: (
    onValid: (values: ReceiptValues) => void,
    onInvalid: (firstInvalidField: FieldName, error: ValidationError) => void,
  ) => Promise<void>;
}

/** While Read is open the form owns the three texts, and saves each change to the draft. */
export function useReceiptForm(receipt: Receipt): ReceiptForm {
  const commands = useReceiptCommands();
  const { showError } = useReadToasts();
  const today = useToday();
  const rememberedPayee = useRememberedPayee(receipt.registrationNumber);
  const { control, getFieldState, getValues, setValue, clearErrors, trigger, handleSubmit } =
    useForm({
      defaultValues: getFieldTexts(receipt),
      resolver: zodResolver(createReceiptSchema(today)),
    });
  const [amount, date, payee] = useWatch({ control, name: FIELD_NAMES });
  const texts = { amount, date, payee };
  const formState = useFormState({ control });

  function createFieldState(field: FieldName): FieldState {
    const text = texts[field];
    const edit = createFieldEdit(field, text, findFieldRead(receipt, field), today);
    const error = getFieldState(field, formState).error?.message as ValidationError | undefined;
    return { ...edit, ...getReadStatus(edit, rememberedPayee), text, error };
  }

  function updateText(field: FieldName, text: string): void {
    setValue(field, text);
    clearErrors(field);
  }

  return {
    today,
    values: parseFieldTexts(texts, today),
    fields: {
      amount: createFieldState('amount'),
      date: createFieldState('date'),
      payee: createFieldState('payee'),
    },

    setText: (field, text, fieldRead) => {
      updateText(field, text);
      const edit = createFieldEdit(field, text, fieldRead ?? findFieldRead(receipt, field), today);
      commands.saveField(receipt.id, edit).catch(showError);
    },

    applyAutoRead: (autoRead, editingField) => {
      const edits = listAutoReadEdits(autoRead, getValues(), today).filter(
        ({ field }) => field !== editingField,
      );
      edits.forEach(({ field, value }) => updateText(field, String(value)));
      const { registrationNumber } = autoRead;
      commands.saveAutoRead(receipt.id, { edits, registrationNumber }).catch(showError);
      return edits;
    },

    validateField: (field) => void trigger(field),

    submitForm: (onValid, onInvalid) =>
      handleSubmit(onValid, (fieldErrors) => {
        const [field] = FIELD_NAMES.filter((name) => fieldErrors[name]);
        onInvalid(field, fieldErrors[field]?.message as ValidationError);
      })(),
  };
}
