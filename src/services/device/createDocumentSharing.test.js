import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { createDocumentSharing } from './createDocumentSharing';
import { normalizePhoto } from './normalizePhoto';

jest.mock('./normalizePhoto', () => ({ normalizePhoto: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const documentSharing = createDocumentSharing();

function getSharedFile() {
  return new File(Sharing.shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  Print.printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(`PDF of ${html}`);
    return { uri: file.uri };
  });
});

it('shares the printed PDF under the given file name', async () => {
  await documentSharing.sharePdf({ html: '<p>Done</p>', fileName: 'report-12.pdf' });

  expect(Sharing.shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/report-12.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  expect(await getSharedFile().text()).toBe('PDF of <p>Done</p>');
});

it('prints on the given paper size', async () => {
  const paperSize = { width: 595, height: 842 };

  await documentSharing.sharePdf({ html: '<p>Done</p>', fileName: 'report-12.pdf', paperSize });

  expect(Print.printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 595, height: 842 }));
});

it('returns a reduced photo as a data URI, and deletes its temporary file', async () => {
  const file = new File(Paths.cache, 'reduced.jpg');
  file.write('ABC');
  normalizePhoto.mockResolvedValue(file.uri);

  const dataUri = await documentSharing.readReducedPhoto('file:///photo.jpg', { edgePixels: 774, qualityPercent: 70 });

  expect(normalizePhoto).toHaveBeenLastCalledWith('file:///photo.jpg', { edgePixels: 774, qualityPercent: 70 });
  expect([dataUri, file.exists]).toEqual(['data:image/jpeg;base64,QUJD', false]);
});

it("prints text at its own size, whatever Android's font scale", async () => {
  await documentSharing.sharePdf({ html: '<p>Done</p>', fileName: 'report-12.pdf' });

  expect(Print.printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

it('replaces a text file that was shared before', async () => {
  await documentSharing.shareTextFile({ content: 'first,long', fileName: 'log.csv', mimeType: 'text/csv' });
  await documentSharing.shareTextFile({ content: 'second', fileName: 'log.csv', mimeType: 'text/csv' });

  expect(await getSharedFile().text()).toBe('second');
});

it('keeps a file name with path separators inside the cache directory', async () => {
  await documentSharing.shareTextFile({ content: '', fileName: '../A/B#1.csv', mimeType: 'text/csv' });

  expect(getSharedFile().uri).toBe('file:///mock/cache/..-A-B-1.csv');
});
