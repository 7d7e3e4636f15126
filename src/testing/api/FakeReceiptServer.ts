import type { ReceiptMutation, ReceiptRecord } from '@/infrastructure/api/generated';

export interface FakeResponse {
  status: number;
  data?: unknown;
}

export function createErrorResponse(status: number, code: string, details = {}): FakeResponse {
  return { status, data: { code, message: code, ...details } };
}

/** One account's receipts on the server, under the rules of the HTTP contract. */
export class FakeReceiptServer {
  readonly records = new Map<string, ReceiptRecord>();
  readonly deletedIds = new Set<string>();
  /** Image content by image id. */
  readonly images = new Map<string, string>();
  pageSize = 100;
  private readonly changedIds: string[] = [];

  uploadImage(id: string, content: string): FakeResponse {
    if (this.deletedIds.has(id)) return createErrorResponse(410, 'receipt_deleted');
    const imageId = `${id}/${content}`;
    this.images.set(imageId, content);
    return { status: 200, data: { imageId } };
  }

  downloadImage(id: string): FakeResponse {
    const content = this.images.get(this.records.get(id)?.imageId ?? '');
    return content === undefined
      ? createErrorResponse(404, 'receipt_not_found')
      : { status: 200, data: Uint8Array.from(Buffer.from(content)).buffer };
  }

  putReceipt(id: string, { baseRevision, ...values }: ReceiptMutation): FakeResponse {
    const receipt = this.records.get(id);
    if (this.deletedIds.has(id)) return createErrorResponse(410, 'receipt_deleted');
    if (receipt?.mutationId === values.mutationId) return { status: 200, data: receipt };
    if (receipt?.status === 'imported') {
      return createErrorResponse(409, 'receipt_imported', { receipt });
    }
    if (receipt && receipt.revision !== baseRevision) {
      return createErrorResponse(409, 'revision_conflict', { receipt });
    }
    if (!this.images.has(values.imageId) || !values.imageId.startsWith(id)) {
      return createErrorResponse(422, 'image_not_found');
    }
    const sentAt = new Date().toISOString();
    const revision = baseRevision + 1;
    this.saveRecord({ ...values, id, revision, status: 'sent', sentAt, importedAt: null });
    return { status: 200, data: this.records.get(id) };
  }

  deleteReceipt(id: string): FakeResponse {
    const receipt = this.records.get(id);
    if (receipt?.status === 'imported') {
      return createErrorResponse(409, 'receipt_imported', { receipt });
    }
    this.records.delete(id);
    this.deletedIds.add(id);
    this.changedIds.push(id);
    return { status: 204 };
  }

  getStatuses(ids: string[]): FakeResponse {
    const records = ids.flatMap((id) => this.records.get(id) ?? []);
    const statuses = Object.fromEntries(records.map(({ id, status }) => [id, status]));
    return { status: 200, data: { statuses } };
  }

  listChanges(cursor: number): FakeResponse {
    const pageIds = this.changedIds.slice(cursor, cursor + this.pageSize);
    const nextCursor = cursor + pageIds.length;
    // Like the real feed, this one reports a receipt only at its latest change.
    const ids = pageIds.filter((id, index) => this.changedIds.lastIndexOf(id) === cursor + index);
    const data = {
      items: ids.flatMap((id) => this.records.get(id) ?? []),
      deletedIds: ids.filter((id) => this.deletedIds.has(id)),
      nextCursor: String(nextCursor),
      hasMore: nextCursor < this.changedIds.length,
    };
    return { status: 200, data };
  }

  saveRecord(record: ReceiptRecord) {
    this.records.set(record.id, record);
    this.changedIds.push(record.id);
  }

  /** Acts as the expense service. */
  importReceipt(id: string) {
    const importedAt = new Date().toISOString();
    this.saveRecord({ ...this.records.get(id)!, status: 'imported', importedAt });
  }

  /** Acts as another device on the same account. */
  editReceipt(id: string, values: Partial<ReceiptRecord>) {
    const record = this.records.get(id)!;
    const revision = record.revision + 1;
    this.saveRecord({ ...record, ...values, revision, mutationId: `other-device-${revision}` });
  }
}
