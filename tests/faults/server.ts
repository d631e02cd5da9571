/** Runs the real server under gunicorn on a temporary database, and sends it requests over loopback. */
import axios, { type AxiosAdapter } from 'axios';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export async function startServer() {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'taanka-faults-'));
  const env = {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'config.settings',
    SECRET_KEY: 'test-only',
    DATABASE_URL: `sqlite:///${dataDirectory}/db.sqlite3`,
    MEDIA_ROOT: dataDirectory,
    EMAIL_URL: 'dummymail://',
  };
  execFileSync(PYTHON_PATH, ['manage.py', 'migrate'], { cwd: SERVER_DIRECTORY, env });
  const gunicorn = spawn(PYTHON_PATH, ['-m', 'gunicorn', 'config.wsgi', '--bind=127.0.0.1:0'], {
    cwd: SERVER_DIRECTORY,
    env,
  });

  const url = await new Promise<string>((resolve, reject) => {
    gunicorn.once('exit', (code) => reject(new Error(`gunicorn exited with code=${code}`)));
    gunicorn.stderr.on('data', (output: Buffer) => {
      const address = /Listening at: (\S+)/.exec(output.toString())?.[1];
      if (address) resolve(address);
    });
  });

  async function stop() {
    gunicorn.kill('SIGINT');
    await once(gunicorn, 'exit');
    rmSync(dataDirectory, { recursive: true });
  }
  return { url, stop };
}

/** Jest resolves axios's React Native build, which has no Node adapter. */
export const sendOverHttp: AxiosAdapter = async (config) => {
  const headers = config.headers.toJSON(true) as Record<string, string>;
  const [response] = await once(
    request(axios.getUri(config), { method: config.method, headers, agent: false }).end(config.data),
    'response',
  );
  return { status: response.statusCode, statusText: '', headers: response.headers, data: await text(response), config };
};
