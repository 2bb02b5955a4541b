import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const IFRAME_STYLE = { position: 'absolute', inset: 0, width: '100%', height: '100%', border: 0 };
// The bridge comes first in the document, before the page's Content-Security-Policy applies.
const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };
</script>`;

/** The part of react-native-webview that the app uses, on an iframe: `source.html`, messages and load events. */
export function IframeWebView({ ref, source, style, onMessage, onLoadEnd, accessibilityLabel, testID }) {
  const iframeRef = useRef(null);

  useImperativeHandle(ref, () => ({
    injectJavaScript(script) {
      const pageDocument = iframeRef.current.contentDocument;
      const scriptElement = Object.assign(pageDocument.createElement('script'), { textContent: script });
      pageDocument.documentElement.append(scriptElement);
      scriptElement.remove();
    },
    reload: () => iframeRef.current.contentWindow.location.reload(),
  }));

  useEffect(() => {
    function handleMessage(event) {
      if (event.source === iframeRef.current?.contentWindow) onMessage?.({ nativeEvent: { data: event.data } });
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <View style={[{ flex: 1 }, style]} testID={testID}>
      <iframe
        ref={iframeRef}
        title={accessibilityLabel ?? 'WebView'}
        srcDoc={source.html.replace(/^\s*(<!doctype[^>]*>)?/i, (doctype) => `${doctype}${BRIDGE_SCRIPT}`)}
        onLoad={() => onLoadEnd?.({ nativeEvent: {} })}
        style={IFRAME_STYLE}
      />
    </View>
  );
}
