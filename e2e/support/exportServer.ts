import { createReadStream, statSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

function resolveFilePath(exportDirectory: string, requestUrl: string): string {
  // Parsing removes dot segments, so the result is inside exportDirectory.
  const filePath = path.join(exportDirectory, new URL(requestUrl, 'http://127.0.0.1').pathname);
  return statSync(filePath, { throwIfNoEntry: false })?.isFile() ? filePath : path.join(exportDirectory, 'index.html');
}

/** Serves a web export of dev/. A path that is not a file is an app route and gets index.html. */
export function createExportServer(exportDirectory: string): Server {
  return createServer((request, response) => {
    const filePath = resolveFilePath(exportDirectory, request.url ?? '/');
    response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
    createReadStream(filePath).pipe(response);
  });
}
