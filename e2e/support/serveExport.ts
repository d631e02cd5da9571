/** Serves the web export of dev/ at APP_URL. A path that is not a file is an app route and gets index.html. */
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { APP_URL } from './servers';

const EXPORT_DIRECTORY = 'dev/dist';
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

function resolveFilePath(requestUrl: string): string {
  // Parsing removes dot segments, so the result is inside EXPORT_DIRECTORY.
  const filePath = path.join(EXPORT_DIRECTORY, new URL(requestUrl, APP_URL).pathname);
  return statSync(filePath, { throwIfNoEntry: false })?.isFile() ? filePath : path.join(EXPORT_DIRECTORY, 'index.html');
}

const { hostname, port } = new URL(APP_URL);

createServer((request, response) => {
  const filePath = resolveFilePath(request.url ?? '/');
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
  createReadStream(filePath).pipe(response);
}).listen(Number(port), hostname);
