/** An uploaded sketch has a server path. A picked or queued one has the URI of a file on this phone. */
export function isUploadedSketch(url: string): boolean {
  return url.startsWith('/');
}

export interface Sketch {
  id: string;
  url: string;
}

export function buildSketchUrl(orderId: string, sketchId: string): string {
  return `/orders/${orderId}/sketches/${sketchId}`;
}
