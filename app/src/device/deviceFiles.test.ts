import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './deviceFiles';

const mockContentsByUri = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('PNG bytes') }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    mockContentsByUri.set('file:///cache/Print/0f3a.pdf', `PDF of ${html}`);
    return { uri: 'file:///cache/Print/0f3a.pdf', numberOfPages: 1 };
  }),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: class {
    constructor(...segments) {
      this.uri = segments.join('/');
      this.fileUris = [...mockContentsByUri.keys()].filter((uri) => uri.startsWith(this.uri));
      this.exists = this.fileUris.length > 0;
    }
    create(options) {
      if (this.exists && !options?.idempotent) throw new Error('Directory already exists');
    }
    delete() {
      if (!this.exists) throw new Error('Directory does not exist');
      this.fileUris.forEach((uri) => mockContentsByUri.delete(uri));
    }
  },
  File: class {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.size = mockContentsByUri.get(this.uri)?.length ?? 0;
    }
    write(content, options) {
      mockContentsByUri.set(this.uri, options?.encoding === 'base64' ? atob(content) : content);
    }
    async text() {
      return mockContentsByUri.get(this.uri);
    }
    async move(destination, options) {
      if (mockContentsByUri.has(destination.uri) && !options?.overwrite) {
        throw new Error('Destination already exists');
      }
      mockContentsByUri.set(destination.uri, mockContentsByUri.get(this.uri));
      mockContentsByUri.delete(this.uri);
    }
  },
}));

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { uri, mimeType, content: mockContentsByUri.get(uri) };
}

beforeEach(() => mockContentsByUri.clear());

test('prints on A4 at the normal text size', async () => {
  await deviceFiles.sharePdf('report.pdf', '<p>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('shares the latest PDF when its file name was used before', async () => {
  await deviceFiles.sharePdf('report.pdf', 'first');
  await deviceFiles.sharePdf('report.pdf', 'second');

  expect(getSharedFile()).toEqual({
    uri: 'file:///cache/Shared/report.pdf',
    mimeType: 'application/pdf',
    content: 'PDF of second',
  });
});

test('shares JSON as a named file', async () => {
  await deviceFiles.shareJson('backup.json', '{}');

  expect(getSharedFile()).toEqual({
    uri: 'file:///cache/Shared/backup.json',
    mimeType: 'application/json',
    content: '{}',
  });
});

test('shares a captured view as a PNG file', async () => {
  await deviceFiles.shareViewImage('result.png', { current: {} });

  expect(getSharedFile()).toEqual({
    uri: 'file:///cache/Shared/result.png',
    mimeType: 'image/png',
    content: 'PNG bytes',
  });
});

test('gives the size and the text of a picked file', async () => {
  mockContentsByUri.set('file:///cache/DocumentPicker/7c1e', '{"a":1}');
  const assets = [{ name: 'backup.json', uri: 'file:///cache/DocumentPicker/7c1e' }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });

  const file = await deviceFiles.pickFile();

  expect([file.sizeBytes, await file.readText()]).toEqual([7, '{"a":1}']);
});

test('gives no file when the picker is dismissed', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

test('deletes the copies of shared and picked files', async () => {
  mockContentsByUri.set('file:///cache/DocumentPicker/7c1e', '{}');
  await deviceFiles.sharePdf('report.pdf', '<p>');

  deviceFiles.deleteCopies();

  expect(mockContentsByUri.size).toBe(0);
});

test('has nothing to delete before a file is shared or picked', () => {
  expect(deviceFiles.deleteCopies).not.toThrow();
});
