import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { FileExchange } from '../services/types';

const A4_SIZE_POINTS = { width: 595, height: 842 };

// Android reads `mimeType`, and iOS reads `UTI`.
const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const JSON_TYPE = { mimeType: 'application/json', UTI: 'public.json' };
const PNG_TYPE = { mimeType: 'image/png', UTI: 'public.png' };

const SHARED_DIRECTORY_NAME = 'Shared';
/** expo-document-picker copies each picked file into this cache directory. */
const PICKED_DIRECTORY_NAME = 'DocumentPicker';

/** The file outlives the share sheet: on Android, the recipient may read it later. */
function createSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const deviceFiles: FileExchange = {
  async sharePdf(fileName, html) {
    // Without `textZoom`, Android applies the phone's font scale, and the page overflows.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
    const file = createSharedFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, PDF_TYPE);
  },

  async shareJson(fileName, json) {
    const file = createSharedFile(fileName);
    file.write(json);
    await shareAsync(file.uri, JSON_TYPE);
  },

  async shareViewImage(fileName, viewRef) {
    const imageBase64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    const file = createSharedFile(fileName);
    file.write(imageBase64, { encoding: 'base64' });
    await shareAsync(file.uri, PNG_TYPE);
  },

  async pickFile() {
    // Any type is allowed, since mail and cloud apps often label JSON as a binary file.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },

  deleteCopies() {
    for (const directoryName of [SHARED_DIRECTORY_NAME, PICKED_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
