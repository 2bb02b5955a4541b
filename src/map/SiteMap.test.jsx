import { act, screen, waitFor } from '@testing-library/react-native';
import { createInMemoryMapArchives } from '../../dev/fakes/inMemoryMapArchives';
import { renderVisitDetail } from '../../dev/testing/renderVisitDetail';

function getWebView() {
  return screen.getByTestId('web-view', { includeHiddenElements: true });
}

async function renderMap() {
  const { app } = await renderVisitDetail({
    visitFields: { address: '</script> Alzaibar 1320', lat: -34.9, lng: -56.2 },
    services: { mapArchives: createInMemoryMapArchives({ region: Uint8Array.of(0, 1, 2, 255) }) },
  });
  const webView = await waitFor(getWebView);

  async function endPageRepeatedly({ count, intervalMs }) {
    for (let index = 0; index < count; index += 1) {
      await act(() => app.services.clock.advance(intervalMs));
      await act(() => getWebView().props.onRenderProcessGone());
    }
  }

  return {
    webView,
    endPageRepeatedly,
    injectedScripts: app.services.WebView.injectedScripts,
    postFromPage: (message) =>
      act(() => getWebView().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } })),
  };
}

it('sends the page the pin as numbers, and no text of the visit', async () => {
  const { injectedScripts, postFromPage } = await renderMap();

  await postFromPage({ type: 'ready' });

  expect(injectedScripts.join()).toContain('"pin":[-56.2,-34.9]');
  expect(injectedScripts.join()).not.toContain('Alzaibar');
});

it('answers a range request from the archive', async () => {
  const { injectedScripts, postFromPage } = await renderMap();

  await postFromPage({ type: 'readRange', requestId: 7, archiveName: 'region', offset: 1, length: 3 });

  expect(injectedScripts).toEqual(['window.receiveAppMessage({"type":"range","requestId":7,"base64":"AQL/"}); true;']);
});

it('shows the coordinates when the page cannot draw', async () => {
  const { postFromPage } = await renderMap();

  await postFromPage({ type: 'failed', errorMessage: 'Failed to initialize WebGL' });

  expect(screen.getByText('-34.90000, -56.20000')).toBeOnTheScreen();
});

it('refuses navigation away from the page', async () => {
  const { webView } = await renderMap();

  expect(webView.props.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});

it('sends the scene again after the system ends the page', async () => {
  const { webView, injectedScripts, postFromPage } = await renderMap();
  await postFromPage({ type: 'ready' });

  await act(() => webView.props.onRenderProcessGone());
  await postFromPage({ type: 'ready' });

  expect(injectedScripts.filter((script) => script.includes('"type":"scene"'))).toHaveLength(2);
});

it('shows the coordinates when the page ends six times in quick succession', async () => {
  const { endPageRepeatedly } = await renderMap();

  await endPageRepeatedly({ count: 6, intervalMs: 2000 });

  expect(screen.getByText('-34.90000, -56.20000')).toBeOnTheScreen();
});

it('keeps restarting a page that the system ends once a minute', async () => {
  const { endPageRepeatedly } = await renderMap();

  await endPageRepeatedly({ count: 6, intervalMs: 60_000 });

  expect(getWebView()).toBeTruthy();
});
