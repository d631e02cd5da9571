import type { AxiosRequestConfig } from 'axios';

import type { ApiClient } from '@/services/apiClient';
import { ApiError } from '@/services/apiError';
import type { SketchFiles } from '@/services/types';
import type { Write } from '@/types/writes';

import { RESOURCE_PATHS } from './resourcePaths';

export function createWritesApi(apiClient: ApiClient, sketchFiles: SketchFiles) {
  async function buildSketchForm({ id, uri }: { id: string; uri: string }): Promise<FormData> {
    const file = await sketchFiles.buildUploadPart(uri).catch((error: unknown) => {
      throw new ApiError({ status: 400, code: 'sketch_unreadable', message: String(error) });
    });
    const form = new FormData();
    form.append('id', id);
    form.append('file', file);
    return form;
  }

  async function buildRequest(write: Write): Promise<AxiosRequestConfig> {
    const listUrl = RESOURCE_PATHS[write.resource];
    const recordUrl = `${listUrl}/${write.recordId}`;
    switch (write.action) {
      case 'create':
        return { method: 'post', url: listUrl, data: { ...write.body, id: write.recordId } };
      case 'update':
        return { method: 'patch', url: recordUrl, data: write.body };
      case 'add-sketch':
        return { method: 'post', url: `${recordUrl}/sketches`, data: await buildSketchForm(write.body) };
      case 'remove-sketch':
        return { method: 'delete', url: write.body.url };
      default:
        return { method: 'post', url: `${recordUrl}/${write.action}`, data: write.body ?? {} };
    }
  }

  return {
    async send(write: Write, idempotencyKey: string): Promise<void> {
      await apiClient.request({ ...(await buildRequest(write)), headers: { 'Idempotency-Key': idempotencyKey } });
    },
  };
}
