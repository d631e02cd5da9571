import { screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactTestRendererNode } from 'react-test-renderer';

import { enqueueWrites } from '@/store/queue/submit';
import { synchronize } from '@/store/sync/synchronize';
import { OWNER_PHONE, PURCHASE_WRITE, RECORD_IDS, SALES_REPORT, TAILOR_PHONE } from '@/tests/boutiqueRecords';
import { createPhone, createSignedInPhone, type Phone } from '@/tests/createPhone';
import { renderPhone } from '@/tests/renderApp';
import { buildErrorResponse } from '@/tests/stubApi';

const ROUTE_FILES = getMockContext('./app')
  .keys()
  .filter((file) => !/\/(_layout|\+not-found)\.tsx$/.test(file));

/** The query strings of the routes that cannot open without one. */
const QUERY_STRINGS: Record<string, string> = { '/measurements/new': `?clientId=${RECORD_IDS.clients}` };

const TAILOR_FILES = /\/(\(tabs\)\/(index|calendar|more|tasks)|appointments\/\[id\]|orders\/\[id\]\/index)\.tsx$/;

function listRouteFiles(group: string) {
  return ROUTE_FILES.filter((file) => file.startsWith(`./(${group})/`));
}

function buildPathname(file: string) {
  const pathname = file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/';
  return pathname.replace(/(\w+)\/\[id\]/, (_, listName) => {
    if (!RECORD_IDS[listName]) throw new Error(`RECORD_IDS has no id for ${file}`);
    return `${listName}/${RECORD_IDS[listName]}`;
  });
}

/** React Native throws on these strings, but the test renderer accepts them. */
function listStringsOutsideText(nodes: ReactTestRendererNode[]): string[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : listStringsOutsideText(node.children ?? []);
  });
}

/** Only a purchase that the server refused can be edited. */
async function queueRefusedPurchase({ api, store }: Phone) {
  api.setResponse('POST /purchases', buildErrorResponse(422, 'validation_failed'));
  await store.dispatch(enqueueWrites([PURCHASE_WRITE]));
  await store.dispatch(synchronize());
}

async function expectRouteToRender(phone: Phone, file: string) {
  const pathname = buildPathname(file);
  phone.api.setResponse('GET /reports/sales', { data: SALES_REPORT });

  await renderPhone(phone, pathname + (QUERY_STRINGS[pathname] ?? ''));

  expect(phone.device.crashReporter.captureError.mock.calls).toEqual([]);
  expect(screen).toHavePathname(pathname);
  expect(screen.queryByText(/^(This screen stopped working|Nothing here|Couldn’t load this)$/)).toBeNull();
  expect(screen.queryByText(/undefined|NaN|\[object/)).toBeNull();
  expect(listStringsOutsideText([screen.toJSON() ?? []].flat())).toEqual([]);
}

test('every route file belongs to a group that is rendered below', () => {
  expect(['app', 'auth', 'onboarding'].flatMap(listRouteFiles).sort()).toEqual([...ROUTE_FILES].sort());
});

test.each(listRouteFiles('auth'))('%s renders when signed out', async (file) => {
  await expectRouteToRender(createPhone(), file);
});

test.each(listRouteFiles('onboarding'))('%s renders for a user without a boutique', async (file) => {
  const phone = createPhone();
  const user = { id: 'user-1', name: 'Meera Kapoor', email: 'meera@example.com' };
  phone.api.setResponse('POST /auth/login', { data: { accessToken: 'a', refreshToken: 'r', user, member: null } });
  await phone.signIn();

  await expectRouteToRender(phone, file);
});

test.each(listRouteFiles('app'))('%s renders for an owner', async (file) => {
  const phone = await createSignedInPhone(OWNER_PHONE);
  if (file.endsWith('purchases/[id]/edit.tsx')) await queueRefusedPurchase(phone);

  await expectRouteToRender(phone, file);

  expect(screen.queryByText('Not part of your role')).toBeNull();
});

test.each(listRouteFiles('app'))('%s renders for a tailor, without a price', async (file) => {
  await expectRouteToRender(await createSignedInPhone(TAILOR_PHONE), file);

  expect(screen.queryByText(/₹/)).toBeNull();
  if (TAILOR_FILES.test(file)) expect(screen.queryByText('Not part of your role')).toBeNull();
});
