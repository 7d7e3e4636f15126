import type { ApiClient } from '@/infrastructure/api/apiClient';
import { submitFeedback, submitSupportRequest } from '@/infrastructure/api/generated';

import type { Feedback, SupportRequest } from '../domain/supportForms';

/** The server stores one record per `id`, with the values that it received last. */
export type SendForm<Values> = (client: ApiClient, id: string, values: Values) => Promise<unknown>;

export const sendSupportRequest: SendForm<SupportRequest> = (client, id, values) =>
  submitSupportRequest({ client, body: { id, ...values } });

export const sendFeedback: SendForm<Feedback> = (client, id, values) =>
  submitFeedback({ client, body: { id, ...values } });
