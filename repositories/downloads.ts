import type { ApiClient } from '@/services/apiClient';

export function downloadHtml(apiClient: ApiClient, url: string): Promise<string> {
  return apiClient.request({ url, responseType: 'text', headers: { Accept: 'text/html' } });
}

export async function downloadBytes(
  apiClient: ApiClient,
  url: string,
  mimeType: string,
  options: { params?: object; timeout?: number } = {},
): Promise<Uint8Array> {
  const config = { ...options, url, responseType: 'arraybuffer', headers: { Accept: mimeType } } as const;
  return new Uint8Array(await apiClient.request<ArrayBuffer>(config));
}
