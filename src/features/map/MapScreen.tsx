import { useState } from 'react';
import { useStore } from 'react-redux';

import { type RootState, selectIsOnline, selectStackStatus, useAppSelector } from '@/store';

import { describeMissingPins } from './describeMissingPins';
import { MapHeader } from './MapHeader';
import { PinList } from './PinList';
import { PinMap } from './PinMap';
import { type PinSource, selectLikedPins } from './pins';
import { useMapPins } from './useMapPins';

export function MapScreen() {
  const store = useStore<RootState>();
  const [source, setSource] = useState<PinSource>(() =>
    selectLikedPins(store.getState()).length > 0 ? 'likes' : 'stack',
  );
  const [mode, setMode] = useState<'map' | 'list' | 'fallback'>('map');
  const mapPins = useMapPins(source);
  const isOnline = useAppSelector(selectIsOnline);
  const isCatalogueEmpty = useAppSelector((state) => selectStackStatus(state) === 'catalogueEmpty');

  const content = {
    pins: mapPins.pins,
    message: describeMissingPins(mapPins, { source, isOnline, isCatalogueEmpty }),
    header: (
      <MapHeader
        source={source}
        isLoading={mapPins.pendingQuery?.isLoading ?? false}
        isListShown={mode !== 'map'}
        onSourceChange={setSource}
        onToggleList={() => setMode(mode === 'map' ? 'list' : 'map')}
      />
    ),
  };

  if (mode === 'map') return <PinMap {...content} onFailure={() => setMode('fallback')} />;
  const onRetryMap = mode === 'fallback' ? () => setMode('map') : undefined;
  return <PinList key={source} {...content} onRetryMap={onRetryMap} />;
}
