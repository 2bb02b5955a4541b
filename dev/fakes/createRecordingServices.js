import { createEmitter } from '@services/emitter';

/**
 * Stand-ins for the services that only send something out of the app. Each records its calls in a property.
 * `onShare` also receives each shared document: `{ fileName, mimeType, content }`, and `html` for a PDF.
 */
export function createRecordingServices({ onShare, readReducedPhoto = describeReducedPhoto } = {}) {
  const sharedDocuments = [];
  const openedLinks = [];
  const copiedTexts = [];
  const incomingUrls = createEmitter();

  async function shareDocument(sharedDocument) {
    sharedDocuments.push(sharedDocument);
    onShare?.(sharedDocument);
  }

  async function recordLink(type, target) {
    openedLinks.push({ type, target });
  }

  const haptics = {
    successCount: 0,
    notifySuccess() {
      haptics.successCount += 1;
    },
  };

  const systemAppearance = {
    appearance: 'system',
    setAppearance(appearance) {
      systemAppearance.appearance = appearance;
    },
  };

  return {
    haptics,
    systemAppearance,
    clipboard: {
      copiedTexts,
      async copyText(text) {
        copiedTexts.push(text);
      },
    },
    documentSharing: {
      sharedDocuments,
      readReducedPhoto,
      sharePdf: ({ html, fileName }) => shareDocument({ fileName, mimeType: 'application/pdf', content: html, html }),
      shareTextFile: shareDocument,
    },
    externalLinks: {
      openedLinks,
      openSettings: () => recordLink('settings', null),
      callPhone: (phoneNumber) => recordLink('phone', phoneNumber),
      composeEmail: (address) => recordLink('email', address),
      openInMaps: (destination) => recordLink('maps', destination),
      openUrl: (url) => recordLink('url', url),
      takeLaunchUrl: async () => null,
      subscribeToUrls: incomingUrls.subscribe,
      emitUrl: incomingUrls.emit,
    },
  };
}

/** Node cannot decode images, so the result names the photo and the size that was asked for. */
async function describeReducedPhoto(uri, { edgePixels }) {
  return `${uri}#${edgePixels}`;
}
