import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { normalizePhoto } from './normalizePhoto';

// iOS ignores the document's @page margins, and Android ignores this option.
const IOS_PAGE_MARGINS_PT = { top: 36, right: 36, bottom: 36, left: 36 };
// Without it, Android's WebView scales the text by the system font size.
const ANDROID_TEXT_ZOOM_PERCENT = 100;

/** @returns {import('./interfaces').DocumentSharing} */
export function createDocumentSharing() {
  return { readReducedPhoto, sharePdf, shareTextFile };
}

async function readReducedPhoto(uri, encoding) {
  const file = new File(await normalizePhoto(uri, encoding));
  try {
    return `data:image/jpeg;base64,${await file.base64()}`;
  } finally {
    file.delete();
  }
}

async function sharePdf({ html, fileName, paperSize }) {
  const { uri } = await Print.printToFileAsync({
    html,
    ...paperSize,
    margins: IOS_PAGE_MARGINS_PT,
    textZoom: ANDROID_TEXT_ZOOM_PERCENT,
  });
  const file = getCacheFile(fileName);
  await new File(uri).move(file, { overwrite: true });
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

async function shareTextFile({ content, fileName, mimeType }) {
  const file = getCacheFile(fileName);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType });
}

// fileName can contain a customer's name, so path separators and URI delimiters are replaced.
function getCacheFile(fileName) {
  return new File(Paths.cache, fileName.replace(/[\\/:*?"<>|#%[\]]/g, '-'));
}
