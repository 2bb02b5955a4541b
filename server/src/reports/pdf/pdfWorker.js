import { createRequire } from 'node:module';
import { parentPort, workerData } from 'node:worker_threads';
import pdfmake from 'pdfmake';
import { buildPdfDocument } from './pdfDocument.js';

const require = createRequire(import.meta.url);
const FONT_PATHS = {
  normal: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

pdfmake.setFonts({ Inter: FONT_PATHS });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(FONT_PATHS).includes(path));

parentPort.postMessage(await pdfmake.createPdf(buildPdfDocument(workerData.report, workerData.paperSize)).getBuffer());
