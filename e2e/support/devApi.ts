import { API_URL, INTEGRATION_TOKEN } from './environment';

const MEMBER_ID = 'member-1';

async function sendRequest(method: string, path: string, body?: object) {
  const headers = {
    Authorization: `Bearer ${INTEGRATION_TOKEN}`,
    'Content-Type': 'application/json',
  };
  const response = await fetch(API_URL + path, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}`);
  return response;
}

async function listItems(path: string) {
  const response = await sendRequest('GET', path);
  return (await response.json()).items;
}

/** Controls and inspects the development server. Receipts are those of the member's test login. */
export const devApi = {
  resetState: () => sendRequest('POST', '/dev/reset'),
  setRejectUploads: (rejectUploads: boolean) =>
    sendRequest('PUT', '/dev/controls', { rejectUploads }),
  expireSessions: () => sendRequest('POST', '/dev/sessions/expire'),
  importReceipts: () => sendRequest('POST', '/dev/imports', { externalUserId: MEMBER_ID }),
  listSentReceipts: () => listItems(`/integration/users/${MEMBER_ID}/receipts`),
  listFeedback: () => listItems('/dev/feedback'),
  listMail: () => listItems('/dev/mail'),
};
