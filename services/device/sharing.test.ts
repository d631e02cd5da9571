import { isRunningInExpoGo } from 'expo';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import NativeShare from 'react-native-share';

import { files } from '@/tests/fakeFileSystem';

import { sharing } from './sharing';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@/tests/fakeFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { isPackageInstalled: jest.fn(), shareSingle: jest.fn(), open: jest.fn() },
  Social: { Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness' },
}));

const INVOICE = { html: '<p>Invoice</p>', fileName: 'INV/26-27/0001.pdf', target: 'whatsapp' } as const;
const PDF_URI = 'file:///cache/shared/INV-26-27-0001.pdf';
const PDF_OPTIONS = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const BYTES = new Uint8Array([1, 2]);

function mockPhone({ os = 'android', packageName = '', isExpoGo = false } = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.mocked(isRunningInExpoGo).mockReturnValue(isExpoGo);
  jest
    .mocked(NativeShare.isPackageInstalled)
    .mockImplementation(async (name) => ({ isInstalled: name === packageName }));
}

beforeEach(() => {
  files.clear();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    files.set('file:///cache/print.pdf', 'PDF');
    return { uri: 'file:///cache/print.pdf' };
  });
});

test('prints on A4 to a file name without slashes', async () => {
  mockPhone();

  await sharing.sharePdf(INVOICE);

  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Invoice</p>', width: 595, height: 842 });
  expect([...files]).toEqual([[PDF_URI, 'PDF']]);
});

test.each([
  ['com.whatsapp', 'whatsapp'],
  ['com.whatsapp.w4b', 'whatsappbusiness'],
])('sends the PDF directly when %s is installed on Android', async (packageName, social) => {
  mockPhone({ packageName });

  await sharing.sharePdf(INVOICE);

  expect(NativeShare.shareSingle).toHaveBeenCalledWith({ social, url: PDF_URI, type: 'application/pdf' });
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['WhatsApp is absent', {}, 'whatsapp'],
  ['the phone runs iOS', { os: 'ios', packageName: 'com.whatsapp' }, 'whatsapp'],
  ['the app runs in Expo Go', { isExpoGo: true, packageName: 'com.whatsapp' }, 'whatsapp'],
  ['the caller requests it', { packageName: 'com.whatsapp' }, 'shareSheet'],
])('opens the share sheet with the PDF when %s', async (_condition, phone, target) => {
  mockPhone(phone);

  await sharing.sharePdf({ ...INVOICE, target });

  expect(shareAsync).toHaveBeenCalledWith(PDF_URI, PDF_OPTIONS);
  expect(NativeShare.shareSingle).not.toHaveBeenCalled();
});

test('shares the same PDF twice', async () => {
  mockPhone();

  await sharing.sharePdf(INVOICE);
  await sharing.sharePdf(INVOICE);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test('shares bytes as a named file', async () => {
  await sharing.shareFile({ bytes: BYTES, fileName: 'gst.csv', mimeType: 'text/csv' });

  expect(files.get('file:///cache/shared/gst.csv')).toEqual(BYTES);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/gst.csv', { mimeType: 'text/csv' });
});

test('resolves when the user cancels sharing text with a sketch', async () => {
  mockPhone();
  jest.mocked(NativeShare.open).mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
  });

  await sharing.shareText({ message: 'Blouse', jpegBytes: BYTES });

  expect(NativeShare.open).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'Blouse', url: 'file:///cache/shared/sketch.jpg' }),
  );
});

test.each([
  ['there is no sketch', false, undefined],
  ['the app runs in Expo Go', true, BYTES],
])('shares only the text when %s', async (_condition, isExpoGo, jpegBytes) => {
  mockPhone({ isExpoGo });

  await sharing.shareText({ message: 'Blouse', jpegBytes });

  expect(Share.share).toHaveBeenCalledWith({ message: 'Blouse' });
});
