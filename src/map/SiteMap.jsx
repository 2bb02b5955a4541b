import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@context/ServicesContext';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';
import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from '@themes/mapColors';
import { MapCaptions } from './MapCaptions';
import { MapControls } from './MapControls';
import { MapFallback } from './MapFallback';
import { createSceneMessage } from './mapMessages';
import { useMapPage } from './useMapPage';

// The page gets an origin for its worker. The reserved .invalid domain never resolves.
const PAGE_URL = 'https://map.waydesk.invalid/';
// With a narrower list, the WebView would open other URLs in the system browser without asking isPageRequest.
const ALL_ORIGINS = ['*'];
const EMPTY_PATH = [];
const CAMERA_PADDING = { top: 76, right: 36, bottom: 20, left: 36 };

function isPageRequest({ url }) {
  return url === PAGE_URL || url === 'about:blank';
}

/**
 * The offline map. It fills its parent.
 *
 * @param {object} props
 * @param {{lat: number, lng: number}|null} props.pin
 * @param {{lat: number, lng: number}[]} [props.path] The track driven so far.
 * @param {string} [props.address] Shown when the map cannot be drawn.
 * @param {(pin: {lat: number, lng: number}) => void} [props.onPinChange] Makes a tap place the pin.
 * @param {boolean} [props.isInteractive] Allows panning and zooming.
 * @param {number} [props.bottomInset] The height that other content covers.
 */
export function SiteMap({
  pin,
  path = EMPTY_PATH,
  address,
  onPinChange,
  isInteractive = Boolean(onPinChange),
  bottomInset = 0,
  style,
}) {
  const { WebView } = useServices();
  const { isDark } = useTheme();
  const { t, i18n } = useTranslation('visitDetail');
  const styles = useStyles(createStyles);
  const { lat, lng } = pin ?? {};
  const isPicking = Boolean(onPinChange);

  const sceneMessage = useMemo(
    () =>
      createSceneMessage({
        pin: lat === undefined ? null : { lat, lng },
        path,
        colors: isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS,
        language: i18n.language,
        padding: { ...CAMERA_PADDING, bottom: CAMERA_PADDING.bottom + bottomInset },
        isInteractive,
        isPicking,
      }),
    [lat, lng, path, isDark, i18n.language, bottomInset, isInteractive, isPicking],
  );
  const { html, status, coverage, restartCount, webViewRef, sendMessage, handleMessage, restartPage } = useMapPage({
    sceneMessage,
    onPinChange,
  });
  const source = useMemo(() => html && { html, baseUrl: PAGE_URL }, [html]);

  if (status === 'failed') {
    return <MapFallback pin={pin} address={address} style={[{ paddingBottom: bottomInset }, style]} />;
  }
  return (
    <View style={[styles.container, style]}>
      {source && (
        <View aria-hidden={!isInteractive} style={[styles.page, !isInteractive && styles.staticPage]}>
          <WebView
            key={restartCount}
            ref={webViewRef}
            source={source}
            accessibilityLabel={t('map.label')}
            originWhitelist={ALL_ORIGINS}
            setSupportMultipleWindows={false}
            scrollEnabled={false}
            nestedScrollEnabled={isInteractive}
            onShouldStartLoadWithRequest={isPageRequest}
            onMessage={handleMessage}
            onError={restartPage}
            onContentProcessDidTerminate={restartPage}
            onRenderProcessGone={restartPage}
            style={styles.webView}
          />
        </View>
      )}
      {status === 'loaded' && <MapCaptions {...coverage} hasLinks={isInteractive} />}
      {status === 'loaded' && isInteractive && <MapControls bottomInset={bottomInset} onCommand={sendMessage} />}
    </View>
  );
}

function createStyles({ colors }) {
  return {
    container: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
    page: { flex: 1 },
    staticPage: { pointerEvents: 'none' },
    webView: { flex: 1, backgroundColor: colors.transparent },
  };
}
