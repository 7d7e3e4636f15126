import {
  type AxiosAdapter,
  AxiosError,
  CanceledError,
  type InternalAxiosRequestConfig,
} from 'axios';

import { createErrorResponse, FakeReceiptServer, type FakeResponse } from './FakeReceiptServer';

interface FakeRequest {
  /** Method and path template, as in `PUT /receipts/{id}`. */
  route: string;
  id: string;
  token: string | undefined;
  query: Record<string, string>;
  /** The JSON body, or the parts of a multipart body by name. */
  body: Record<string, unknown>;
  timeout: number | undefined;
}

export type FakeOutcome = FakeResponse | 'networkError' | 'timeout';

/** To lose a reply, call `handleDefault` and then return a failure. */
export type RouteHandler = (
  request: FakeRequest,
  handleDefault: () => FakeResponse,
) => FakeOutcome | Promise<FakeOutcome>;

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const [path, search] = config.url!.replace(/^\w+:\/\/[^/]+/, '').split('?');
  const id = /^\/receipts\/(?!status$)([^/]+)/.exec(path)?.[1] ?? '';
  const template = id ? path.replace(`/receipts/${id}`, '/receipts/{id}') : path;
  return {
    route: `${config.method!.toUpperCase()} ${template}`,
    id,
    token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    query: Object.fromEntries(new URLSearchParams(search)),
    body:
      config.data instanceof FormData
        ? Object.fromEntries(config.data.entries())
        : JSON.parse(config.data ?? '{}'),
    timeout: config.timeout,
  };
}

/** The API server in memory. It replaces the axios adapter, so the whole client runs for real. */
class FakeApi {
  requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, RouteHandler>();
  private readonly accountIdsByToken = new Map<string, string>();
  private readonly serversByAccountId = new Map<string, FakeReceiptServer>();
  private tokenCount = 0;

  readonly adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    this.requests.push(request);
    const handleDefault = () => this.handleRequest(request);
    const handler = this.handlers.get(request.route) ?? this.handlers.get('*') ?? handleDefault;
    const outcome = await new Promise<FakeOutcome>((resolve, reject) => {
      const cancelRequest = () => reject(new CanceledError());
      config.signal?.addEventListener?.('abort', cancelRequest);
      Promise.resolve(handler(request, handleDefault))
        .then(resolve, reject)
        .finally(() => config.signal?.removeEventListener?.('abort', cancelRequest));
    });
    if (typeof outcome === 'string') {
      const code = outcome === 'timeout' ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
      throw new AxiosError(outcome, code, config);
    }
    const response = { data: undefined, ...outcome, statusText: '', headers: {}, config };
    if (response.status >= 400) {
      throw new AxiosError('error status', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  resetState() {
    this.requests = [];
    this.handlers.clear();
    this.accountIdsByToken.clear();
    this.serversByAccountId.clear();
  }

  /** `route` is like `POST /receipts/{id}/image`, or `*` for every route without an override. */
  overrideRoute(route: string, handler: RouteHandler) {
    this.handlers.set(route, handler);
  }

  restoreRoute(route: string) {
    this.handlers.delete(route);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  issueToken(accountId: string) {
    const token = `token-${++this.tokenCount}`;
    this.accountIdsByToken.set(token, accountId);
    return token;
  }

  expireSessions() {
    this.accountIdsByToken.clear();
  }

  getServer(accountId: string) {
    const server = this.serversByAccountId.get(accountId) ?? new FakeReceiptServer();
    this.serversByAccountId.set(accountId, server);
    return server;
  }

  private handleRequest({ route, id, token = '', query, body }: FakeRequest): FakeResponse {
    const accountId = this.accountIdsByToken.get(token);
    if (!accountId) return createErrorResponse(401, 'unauthorized');
    const server = this.getServer(accountId);
    switch (route) {
      case 'GET /receipts':
        return server.listChanges(Number(query.cursor ?? 0));
      case 'GET /receipts/status':
        return server.getStatuses(query.ids.split(','));
      case 'PUT /receipts/{id}':
        return server.putReceipt(id, body as Parameters<typeof server.putReceipt>[1]);
      case 'DELETE /receipts/{id}':
        return server.deleteReceipt(id);
      case 'POST /receipts/{id}/image':
        return server.uploadImage(id, String(body.image));
      case 'GET /receipts/{id}/image':
        return server.downloadImage(id);
      case 'DELETE /auth/session':
        this.accountIdsByToken.delete(token);
        return { status: 204 };
      case 'POST /read/fields':
        return {
          status: 200,
          data: { amount: null, date: null, payee: null, registrationNumber: null },
        };
      case 'POST /support':
      case 'POST /feedback':
        return { status: 204 };
      default:
        return createErrorResponse(404, 'not_found');
    }
  }
}

export const fakeApi = new FakeApi();
