import type { ShareSheet } from '../../src/services/device/shareSheet';

function downloadFile(fileName: string, content: Blob): Promise<void> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(content);
  link.click();
  return Promise.resolve();
}

export const browserShareSheet: ShareSheet = {
  shareCsv: (fileName, csvText) => downloadFile(fileName, new Blob([csvText], { type: 'text/csv' })),
  shareLink: (url) => Promise.resolve(void window.prompt('On a phone, this opens the share sheet.', url)),
};
