import { isRunningInExpoGo } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';

import type { Sharing } from '../types';

type NativeShareModule = typeof import('react-native-share');

const A4_POINTS = { width: 595, height: 842 };
const PDF_MIME_TYPE = 'application/pdf';

/** Returns null in Expo Go, which lacks the native module. */
function loadNativeShare(): NativeShareModule | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import throws without the native module
  return isRunningInExpoGo() ? null : (require('react-native-share') as NativeShareModule);
}

/** Returns an unwritten file in the cache directory, which other apps may be granted, and deletes the previous one. */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName.replace(/[\s/\\:*?"<>|#%]+/g, '-'));
}

/** Returns false if the share sheet is needed instead. */
async function sendPdfToWhatsApp(uri: string): Promise<boolean> {
  // On iOS, shareSingle sends the file's path as text.
  const nativeShare = Platform.OS === 'android' ? loadNativeShare() : null;
  if (!nativeShare) return false;

  const { default: NativeShare, Social } = nativeShare;
  const whatsAppPackages = [
    ['com.whatsapp.w4b', Social.Whatsappbusiness],
    ['com.whatsapp', Social.Whatsapp],
  ] as const;
  for (const [packageName, social] of whatsAppPackages) {
    // Without this check, shareSingle opens the Play Store and reports success.
    const { isInstalled } = await NativeShare.isPackageInstalled(packageName);
    if (isInstalled) {
      await NativeShare.shareSingle({ social, url: uri, type: PDF_MIME_TYPE });
      return true;
    }
  }
  return false;
}

export const sharing: Sharing = {
  async sharePdf({ html, fileName, target }) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    const file = prepareSharedFile(fileName.endsWith('.pdf') ? fileName : `${fileName}.pdf`);
    await new File(uri).move(file);
    if (target === 'whatsapp' && (await sendPdfToWhatsApp(file.uri))) return;
    await shareAsync(file.uri, { mimeType: PDF_MIME_TYPE, UTI: 'com.adobe.pdf' });
  },
  async shareFile({ bytes, fileName, mimeType }) {
    const file = prepareSharedFile(fileName);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  async shareText({ message, jpegBytes }) {
    const nativeShare = loadNativeShare();
    if (!jpegBytes || !nativeShare) {
      await Share.share({ message });
      return;
    }
    const file = prepareSharedFile('sketch.jpg');
    file.write(jpegBytes);
    await nativeShare.default.open({ message, url: file.uri, type: 'image/jpeg', failOnCancel: false });
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
