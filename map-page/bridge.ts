import type { MapCommand, MapEvent } from '@/features/map/protocol';

declare const ReactNativeWebView: { postMessage: (message: string) => void };

export function postEvent(event: MapEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function subscribeToCommands(handleCommand: (command: MapCommand) => void): void {
  // Android dispatches messages on `document` and iOS on `window`; capturing receives both.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => handleCommand(JSON.parse(event.data) as MapCommand),
    { capture: true },
  );
}
