import { createElement, useImperativeHandle } from 'react';

/** Renders a host element for tests: `fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', date)`. */
export function FakeDateTimePicker(props) {
  return createElement('DateTimePicker', { ...props, testID: 'date-time-picker' });
}

FakeDateTimePicker.isInline = true;

/** Returns a WebView that loads nothing. `injectedScripts` records the calls to `injectJavaScript`. */
export function createFakeWebView() {
  const injectedScripts = [];

  function FakeWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: (script) => injectedScripts.push(script), reload() {} }), []);
    return createElement('WebView', { testID: 'web-view', ...props });
  }

  FakeWebView.injectedScripts = injectedScripts;
  return FakeWebView;
}
