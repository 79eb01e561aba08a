import type { MapFrameProps } from '@/services/mapFrame';
import { useEffect, useImperativeHandle, useRef } from 'react';

/** Defines the object that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

/** The browser preview's stand-in for the WebView, which has no browser implementation. */
export function IframeMapFrame({ ref, html, onMessage }: MapFrameProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    const forwardMessage = (event: MessageEvent<string>) => {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="Map"
      srcDoc={BRIDGE_SCRIPT + html}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
