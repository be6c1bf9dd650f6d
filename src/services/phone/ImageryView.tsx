import type { ComponentType } from 'react';
import { URL } from 'react-native-url-polyfill';
import type { WebViewProps } from 'react-native-webview';

import type { ImageryViewProps } from '@/services/lookups';

function hasSameOrigin(url: string, otherUrl: string): boolean {
  try {
    return new URL(url).origin === new URL(otherUrl).origin;
  } catch {
    return false;
  }
}

export function createImageryView(WebView: ComponentType<WebViewProps>) {
  return function ImageryView({ url, onLoad, onError }: ImageryViewProps) {
    return (
      <WebView
        source={{ uri: url }}
        // A URL outside the whitelist would open in the browser, so the callback decides instead.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={request =>
          hasSameOrigin(request.url, url)
        }
        // Android allows a navigation if the callback takes over 250 ms.
        onLoad={({ nativeEvent }) =>
          hasSameOrigin(nativeEvent.url, url) ? onLoad() : onError()
        }
        // Without a handler, Android opens a page's new windows in the browser.
        onOpenWindow={() => undefined}
        onError={onError}
        onHttpError={onError}
        onContentProcessDidTerminate={onError}
        onRenderProcessGone={onError}
        incognito
        cacheEnabled={false}
        thirdPartyCookiesEnabled={false}
        allowsLinkPreview={false}
      />
    );
  };
}
