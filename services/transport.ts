/** Sends one HTTP request and classifies its outcome. It knows nothing of sessions. */
import { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';

import type { ErrorBody } from '@/types';

import { ApiError, buildNetworkFailure } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

export type Transport = <Data>(config: AxiosRequestConfig) => Promise<Data>;

export function createTransport(baseURL: string, adapter?: AxiosAdapter): Transport {
  const client = create({ baseURL, adapter, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  return async (config) => {
    let response: AxiosResponse;
    try {
      response = await client.request(config);
    } catch (error) {
      throw isAxiosError(error) ? new ApiError(buildNetworkFailure(error.message)) : error;
    }
    const { status } = response;
    const contentType = String(response.headers['content-type']);
    const isRefusedDownload = config.responseType && status >= 400 && contentType.startsWith('application/json');
    const data = isRefusedDownload ? parseJson(response.data) : response.data;
    const isJson = typeof data === 'object' && data !== null && !(data instanceof ArrayBuffer);

    if (status >= 200 && status < 300) {
      const isExpectedType = config.responseType ? contentType.startsWith(String(config.headers?.Accept)) : isJson;
      if (status === 204 || isExpectedType) return data;
    } else if (isJson && isErrorBody(data)) {
      throw new ApiError({ ...data, status });
    } else if (status === 413) {
      throw new ApiError({ status, code: 'body_too_large', message: 'a proxy refused the request body' });
    }
    // A captive portal or a proxy answered in place of the API.
    throw new ApiError(buildNetworkFailure(`unexpected response with status=${status} content-type=${contentType}`));
  };
}

/** axios does not parse the error body of a text or binary request. Returns null if `body` is not JSON. */
function parseJson(body: string | ArrayBuffer): unknown {
  try {
    return JSON.parse(typeof body === 'string' ? body : new TextDecoder().decode(body));
  } catch {
    return null;
  }
}

function isErrorBody(data: object): data is ErrorBody {
  return 'code' in data && typeof data.code === 'string' && 'message' in data;
}
