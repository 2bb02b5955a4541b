import { extractText, getDocumentProxy } from 'unpdf';

/** @returns {Promise<{ pages: string[], text: string, paperSize: number[] }>} texts have single spaces */
export async function readPdf(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(document)).text.map((text) => text.replace(/\s+/g, ' '));
  const { view } = await document.getPage(1);
  return { pages, text: pages.join(' '), paperSize: view.slice(2) };
}
