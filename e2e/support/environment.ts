/** Set E2E_USE_DEV_SERVERS=1 to take screenshots from a running `npm run dev`. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV_SERVERS === '1';

export const PORTS = USES_DEV_SERVERS
  ? { API_PORT: '8000', EXPENSE_SERVICE_PORT: '8001', PREVIEW_PORT: '8082' }
  : { API_PORT: '8100', EXPENSE_SERVICE_PORT: '8101', PREVIEW_PORT: '8182' };

export const API_URL = `http://localhost:${PORTS.API_PORT}`;
export const EXPENSE_SERVICE_URL = `http://localhost:${PORTS.EXPENSE_SERVICE_PORT}`;
export const PREVIEW_URL = `http://localhost:${PORTS.PREVIEW_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
databaseUrl.pathname = '/reshipa_e2e';

/** The tests' own database, on the PostgreSQL server of DATABASE_URL. */
export const DATABASE_URL = databaseUrl.href;

export const INTEGRATION_TOKEN = 'dev-integration-token';
