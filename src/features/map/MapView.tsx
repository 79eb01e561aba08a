import { type Ref, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { useServices } from '@/services';
import type { MapFrameHandle } from '@/services/mapFrame';
import { useTheme } from '@/theme';

import { MAP_HTML } from './generated/mapHtml';
import { createMapTheme } from './mapTheme';
import type { MapCircle, MapCommand, MapEvent, MapInsets, MapPin } from './protocol';

const READY_TIMEOUT_MS = 10_000;
const NO_PINS: MapPin[] = [];
const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

export interface MapViewHandle {
  /** Frames the circle and the pins again. */
  resetView: () => void;
}

interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  circle: MapCircle;
  /** Sent to the page whenever its identity changes. */
  pins?: MapPin[];
  selectedPinId?: string | null;
  insets?: MapInsets;
  onPinsSelected?: (pinIds: string[]) => void;
  /** Called when the page fails or does not report ready in time. */
  onFailure: () => void;
}

/** The bundled map page. It loads once; every change reaches it as a message. */
export function MapView({
  ref,
  circle: { lat, lon, radiusKm },
  pins = NO_PINS,
  selectedPinId = null,
  insets: { top, bottom } = NO_INSETS,
  onPinsSelected,
  onFailure,
}: MapViewProps) {
  const { MapFrame } = useServices();
  const { scheme } = useTheme();
  const frameRef = useRef<MapFrameHandle>(null);
  // A count, because a WebView that reloads its page needs the whole state again.
  const [loadCount, setLoadCount] = useState(0);

  const postCommand = (command: MapCommand) => {
    if (loadCount > 0) frameRef.current?.postMessage(JSON.stringify(command));
  };
  const send = useEffectEvent(postCommand);
  useEffect(() => send({ type: 'setTheme', theme: createMapTheme(scheme) }), [loadCount, scheme]);
  useEffect(() => send({ type: 'setInsets', insets: { top, bottom } }), [loadCount, top, bottom]);
  useEffect(
    () => send({ type: 'setCircle', circle: { lat, lon, radiusKm } }),
    [loadCount, lat, lon, radiusKm],
  );
  useEffect(() => send({ type: 'setPins', pins }), [loadCount, pins]);
  useEffect(
    () => send({ type: 'setSelectedPin', pinId: selectedPinId }),
    [loadCount, selectedPinId],
  );
  useImperativeHandle(ref, () => ({ resetView: () => postCommand({ type: 'resetView' }) }));

  const reportTimeout = useEffectEvent(onFailure);
  useEffect(() => {
    if (loadCount > 0) return;
    const timer = setTimeout(() => reportTimeout(), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [loadCount]);

  const handleMessage = (message: string) => {
    const event = JSON.parse(message) as MapEvent;
    if (event.type === 'ready') setLoadCount((count) => count + 1);
    else if (event.type === 'failed') onFailure();
    else if (event.type === 'pinsSelected') onPinsSelected?.(event.pinIds);
  };

  return (
    <MapFrame ref={frameRef} html={MAP_HTML} onMessage={handleMessage} onFailure={onFailure} />
  );
}
