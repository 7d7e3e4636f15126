import { randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import sharp from 'sharp';

import { FULL_FRAME_CORNERS } from '@/features/crop/domain/corners';
import type { ReceiptValues } from '@/features/receipts/domain/receipt';
import { formatYen } from '@/features/receipts/presentation/formatters';
import type { ReceiptMutation } from '@/infrastructure/api/generated';

import { API_URL, INTEGRATION_TOKEN } from './environment';

function createId() {
  return randomBytes(16).toString('hex').slice(0, 21);
}

function drawReceipt({ payee, receiptDate, amountYen }: ReceiptValues) {
  const amount = formatYen(amountYen);
  const tax = formatYen(Math.floor(amountYen / 11));
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="960" height="1320" viewBox="0 0 480 660"
      font-family="Noto Sans CJK JP, sans-serif" font-size="24" fill="#26262a">
      <rect width="480" height="660" fill="#f7f6f1" />
      <path d="M36 280H444M36 410H444M36 510H444" stroke="#26262a" stroke-dasharray="5 4" />
      <g text-anchor="middle">
        <text x="240" y="84" font-size="40" font-weight="bold">${payee}</text>
        <text x="240" y="132">若葉市中央1-2-3</text>
        <text x="240" y="192" font-size="30">領 収 書</text>
        <text x="240" y="580">ありがとうございました</text>
      </g>
      <text x="36" y="252">${receiptDate.replaceAll('-', '/')}</text>
      <text x="36" y="330">小 計</text>
      <text x="36" y="378">内消費税等</text>
      <text x="36" y="474" font-size="36" font-weight="bold">合 計</text>
      <g text-anchor="end">
        <text x="444" y="330">${amount}</text>
        <text x="444" y="378">${tax}</text>
        <text x="444" y="474" font-size="36" font-weight="bold">${amount}</text>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Changes an account's receipts through the API, as another device or the expense service does. */
export function createReceiptSeeder(
  page: Page,
  session: { token: string; externalUserId: string },
) {
  const mutationsById = new Map<string, ReceiptMutation>();

  function sendRequest(method: string, path: string, body = {}, token = session.token) {
    const headers = { Authorization: `Bearer ${token}` };
    return page.request.fetch(API_URL + path, { method, headers, failOnStatusCode: true, ...body });
  }

  async function putReceipt(id: string, mutation: ReceiptMutation) {
    await sendRequest('PUT', `/receipts/${id}`, { data: mutation });
    mutationsById.set(id, mutation);
  }

  return {
    /** Resolves to the id of the new receipt. */
    async addReceipt(payee: string, amountYen: number, ageInDays: number) {
      const id = createId();
      const createdAt = dayjs().subtract(ageInDays, 'day');
      const values = { payee, amountYen, receiptDate: createdAt.format('YYYY-MM-DD') };
      const image = {
        name: 'receipt.jpg',
        mimeType: 'image/jpeg',
        buffer: await drawReceipt(values),
      };
      const response = await sendRequest('POST', `/receipts/${id}/image`, { multipart: { image } });
      await putReceipt(id, {
        ...values,
        imageId: (await response.json()).imageId,
        mutationId: createId(),
        baseRevision: 0,
        corners: [...FULL_FRAME_CORNERS],
        fieldReads: [],
        createdAt: createdAt.toISOString(),
      });
      return id;
    },

    editReceipt(id: string, values: Partial<ReceiptValues>) {
      const previous = mutationsById.get(id)!;
      const baseRevision = previous.baseRevision + 1;
      return putReceipt(id, { ...previous, ...values, baseRevision, mutationId: createId() });
    },

    deleteReceipt: (id: string) => sendRequest('DELETE', `/receipts/${id}`),

    importReceipt(id: string) {
      const path = `/integration/users/${session.externalUserId}/imports`;
      const items = [{ id, revision: mutationsById.get(id)!.baseRevision + 1 }];
      return sendRequest('POST', path, { data: { items } }, INTEGRATION_TOKEN);
    },
  };
}
