/** An uploaded sketch has a server path. A picked or queued one has the URI of a file on this phone. */
export function isUploadedSketch(url: string): boolean {
  return url.startsWith('/');
}
