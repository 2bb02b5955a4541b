/** Saves a shared document as a download. A page cannot write a PDF, so a report is saved as its HTML. */
export function downloadDocument({ fileName, mimeType, content }) {
  const isPdf = mimeType === 'application/pdf';
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: isPdf ? 'text/html' : mimeType }));
  link.download = isPdf ? `${fileName}.html` : fileName;
  link.click();
}
