/** `npm run dev`: prepares the development database, then runs the server's processes and Expo until one exits. */
import concurrently from 'concurrently';
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

const API_PORT = 8000;
const PYTHON_PATH = 'server/.venv/bin/python';
const MANAGE_COMMAND = `${PYTHON_PATH} server/manage.py`;

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

if (!existsSync(PYTHON_PATH)) {
  console.error(`${PYTHON_PATH} does not exist. Install the server's packages, then run npm run dev again:

  micromamba create -y -p ./server/.venv -c conda-forge python=3.13 -f server/requirements.txt -f server/requirements-dev.txt
`);
  process.exit(1);
}

Object.assign(process.env, {
  DJANGO_SETTINGS_MODULE: 'devserver.settings',
  PYTHONPATH: 'dev',
  PYTHONUNBUFFERED: '1',
  // Customer links start with this URL, so it must resolve on a phone too.
  PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${findLanAddress() ?? 'localhost'}:${API_PORT}`,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
});

mkdirSync('dev/data', { recursive: true });
execSync(`${MANAGE_COMMAND} migrate --verbosity 0 && ${MANAGE_COMMAND} seed_demo`, { stdio: 'inherit' });

const { result } = concurrently(
  [
    `${MANAGE_COMMAND} run_mail_jobs`,
    // runserver turns terminal echo on if it inherits stdin, which Expo reads in raw mode.
    `${MANAGE_COMMAND} runserver 0.0.0.0:${API_PORT} < /dev/null`,
    'expo start dev --go --port 8081',
  ],
  // Expo prints its QR code only to a terminal, which raw mode passes through.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);
result.catch(() => {
  // The process that failed has already printed its error.
  process.exitCode = 1;
});
