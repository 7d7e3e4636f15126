import { expect, type Page } from '@playwright/test';

import type { Point } from '@/common/geometry';
import type { FieldName } from '@/features/receipts/domain/receipt';
import type { Translate } from '@/infrastructure/localization/translator';

const ZOOM_DURATION_MS = 400;

/** The card of a row, with its caption, value, badge and message. */
export function getRow(page: Page, field: FieldName) {
  return page.getByTestId(`${field}-row`).filter({ visible: true });
}

export function getConfirmButton(page: Page, t: Translate) {
  return page.getByRole('button', { name: t('read.confirm') });
}

/** Waits until the automatic read has filled the Amount row. */
export function waitForAutoRead(page: Page) {
  return expect(getRow(page, 'amount')).toContainText('%');
}

/** Does not press a selected row, because that opens its input. */
export function selectRow(page: Page, field: FieldName) {
  return getRow(page, field).getByRole('radio').check();
}

export async function startEditing(page: Page, t: Translate, field: FieldName) {
  const name = t('read.row.edit', { field: t(`common.fields.${field}`) });
  const editButton = getRow(page, field).getByRole('button', { name });
  await getRow(page, field).waitFor();
  if (!(await editButton.isVisible())) await selectRow(page, field);
  await editButton.click();
  return getRow(page, field).getByRole('textbox');
}

/** Replaces the text of a row, which stays selected. An empty `text` clears the row. */
export async function typeField(page: Page, t: Translate, field: FieldName, text: string) {
  const input = await startEditing(page, t, field);
  await input.fill(text);
  await input.press('Enter');
}

/** Converts 0–1 image coordinates to page coordinates, once the image has stopped moving. */
export async function locateImagePoint(page: Page, t: Translate, point: Point) {
  await page.waitForTimeout(ZOOM_DURATION_MS);
  const box = (await page.getByRole('img', { name: t('common.image.label') }).boundingBox())!;
  return { x: box.x + point.x * box.width, y: box.y + point.y * box.height };
}

export async function showWholeImage(page: Page, t: Translate) {
  await page.waitForTimeout(ZOOM_DURATION_MS);
  const fitButton = page.getByRole('button', { name: t('common.image.zoomOut'), exact: true });
  if (await fitButton.isVisible()) await fitButton.click();
}

export async function tapImage(page: Page, t: Translate, point: Point) {
  await showWholeImage(page, t);
  const { x, y } = await locateImagePoint(page, t, point);
  await page.mouse.click(x, y);
}

/** Drags between two image points, and keeps the pointer down. */
export async function startImageDrag(page: Page, t: Translate, from: Point, to: Point) {
  const start = await locateImagePoint(page, t, from);
  const end = await locateImagePoint(page, t, to);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 3 });
}

/** Presses "Confirm and send" and waits until Read has closed. */
export async function confirmReceipt(page: Page, t: Translate) {
  await getConfirmButton(page, t).click();
  await getRow(page, 'amount').waitFor({ state: 'detached' });
}
