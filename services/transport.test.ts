import { buildMember } from '@/tests/records';
import { createStubApi } from '@/tests/stubApi';

import { settleRequest } from './apiError';
import { createTransport } from './transport';

const ERROR_JSON = '{"code":"not_found","message":"no such invoice"}';

test.each([
  ['text', ERROR_JSON],
  ['arraybuffer', new TextEncoder().encode(ERROR_JSON).buffer],
] as const)('a refused %s download keeps the error code of the API', async (responseType, data) => {
  const api = createStubApi(buildMember('owner'), {});
  api.setResponse('GET /document', { status: 404, data });
  const transport = createTransport('https://api.taanka.example', api.adapter);

  const result = await settleRequest(transport({ url: '/document', responseType }));

  expect(result).toEqual({ ok: false, failure: { status: 404, code: 'not_found', message: 'no such invoice' } });
});
