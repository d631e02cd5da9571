const E2E_APP_URL = process.env.E2E_APP_URL;
const E2E_API_URL = process.env.E2E_API_URL;

if (Boolean(E2E_APP_URL) !== Boolean(E2E_API_URL)) {
  throw new Error('E2E_APP_URL and E2E_API_URL must be set together');
}

/** True when the environment names servers that are already running, in which case Playwright starts none. */
export const USES_RUNNING_SERVERS = Boolean(E2E_APP_URL);

// The default ports differ from those of `npm run dev`, so that both can run at once.
export const APP_URL = E2E_APP_URL || 'http://127.0.0.1:8181';
export const API_URL = E2E_API_URL || 'http://127.0.0.1:8100';
