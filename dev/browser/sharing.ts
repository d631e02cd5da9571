import type { Sharing } from '@/services/types';

function openTab(url: string): void {
  if (window.taankaDev.canOpenTabs) window.open(url, '_blank', 'noopener');
}

function createObjectUrl(content: BlobPart, mimeType: string): string {
  return URL.createObjectURL(new Blob([content], { type: mimeType }));
}

export const sharing: Sharing = {
  async sharePdf({ html, fileName, target }) {
    const { shares, isWhatsAppInstalled } = window.taankaDev;
    shares.push({ kind: 'pdf', target: isWhatsAppInstalled ? target : 'shareSheet', fileName, html });
    openTab(createObjectUrl(html, 'text/html;charset=utf-8'));
  },
  async shareFile({ bytes, fileName, mimeType }) {
    window.taankaDev.shares.push({ kind: 'file', fileName, mimeType, text: new TextDecoder().decode(bytes) });
    const link = document.createElement('a');
    link.href = createObjectUrl(new Uint8Array(bytes), mimeType);
    link.download = fileName;
    link.click();
  },
  async shareText({ message, jpegBytes }) {
    window.taankaDev.shares.push({ kind: 'text', message, hasImage: jpegBytes !== undefined });
    openTab(createObjectUrl(message, 'text/plain;charset=utf-8'));
  },
  async openUrl(url) {
    window.taankaDev.openedUrls.push(url);
    openTab(url);
  },
};
