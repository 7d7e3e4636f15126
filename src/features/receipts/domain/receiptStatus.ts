import { AppError } from '@/common/appError';

export type ReceiptStatus = 'draft' | 'queued' | 'sending' | 'sent' | 'imported' | 'failed';

type StatusEvent =
  | 'edit'
  | 'confirm'
  | 'send'
  | 'requeue'
  | 'acknowledge'
  | 'fail'
  | 'retry'
  | 'reopen'
  | 'revert'
  | 'import';

export const UNSENT_STATUSES: ReceiptStatus[] = ['draft', 'queued', 'sending', 'failed'];

// `acknowledge` also leaves `queued` and `failed`: after a lost reply, the changes feed reports
// that the server applied the mutation. `revert` drops local edits for the server's record.
const TRANSITIONS: Record<ReceiptStatus, Partial<Record<StatusEvent, ReceiptStatus>>> = {
  draft: { edit: 'draft', confirm: 'queued', revert: 'sent', import: 'imported' },
  queued: { send: 'sending', acknowledge: 'sent', revert: 'sent', import: 'imported' },
  sending: {
    acknowledge: 'sent',
    requeue: 'queued',
    fail: 'failed',
    revert: 'sent',
    import: 'imported',
  },
  failed: {
    retry: 'queued',
    confirm: 'queued',
    edit: 'draft',
    acknowledge: 'sent',
    revert: 'sent',
    import: 'imported',
  },
  sent: { reopen: 'draft', requeue: 'queued', acknowledge: 'sent', import: 'imported' },
  imported: { import: 'imported' },
};

export function getNextStatus(status: ReceiptStatus, event: StatusEvent): ReceiptStatus {
  const nextStatus = TRANSITIONS[status][event];
  if (!nextStatus) {
    throw new AppError(
      status === 'imported' ? 'receipt_imported' : 'invalid_status',
      `event "${event}" is not allowed in status "${status}"`,
    );
  }
  return nextStatus;
}

export function isUnsent(status: ReceiptStatus): boolean {
  return UNSENT_STATUSES.includes(status);
}
