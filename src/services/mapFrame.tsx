import { type ComponentType, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

export interface MapFrameHandle {
  postMessage: (message: string) => void;
}

export interface MapFrameProps {
  ref: Ref<MapFrameHandle>;
  /** A complete document. It answers through `window.ReactNativeWebView.postMessage`. */
  html: string;
  onMessage: (message: string) => void;
  /** Called when the document fails to load or the system terminates its process. */
  onFailure: () => void;
}

/** Fills its parent with one HTML document and exchanges string messages with it. */
export type MapFrame = ComponentType<MapFrameProps>;

const INLINE_DOCUMENT_URL = 'about:blank';

// WebView opens a URL outside `originWhitelist` in the system browser. Every origin is therefore
// listed, so that each navigation reaches `onShouldStartLoadWithRequest` and is refused there.
const ALL_ORIGINS = ['*'];

export function WebViewMapFrame({ ref, html, onMessage, onFailure }: MapFrameProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ html }}
      style={styles.webView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_DOCUMENT_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      dataDetectorTypes={['none']}
      domStorageEnabled={false}
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  // The default white background would flash in the dark theme before the first paint.
  webView: { backgroundColor: 'transparent' },
});
