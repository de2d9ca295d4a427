import type { FileExchange, PickedFile } from '@tanteo/app/src/services/types';
import { invariant, noop } from 'es-toolkit';
import { captureRef } from 'react-native-view-shot';

function downloadUrl(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function downloadText(fileName: string, text: string, type: string): void {
  downloadUrl(fileName, URL.createObjectURL(new Blob([text], { type })));
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

export const browserFiles: FileExchange = {
  // A page cannot write a PDF, so the preview downloads the HTML that the phone would print.
  sharePdf: async (fileName, html) => downloadText(`${fileName}.html`, html, 'text/html'),
  shareJson: async (fileName, json) => downloadText(fileName, json, 'application/json'),
  async shareViewImage(fileName, viewRef) {
    invariant(viewRef.current, 'viewRef is not attached to a mounted view');
    downloadUrl(fileName, await captureRef(viewRef.current, { result: 'data-uri' }));
  },
  pickFile,
  deleteCopies: noop,
};
