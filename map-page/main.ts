import 'leaflet/dist/leaflet.css';
import './styles.css';
import './pins.css';

import { postEvent, subscribeToCommands } from './bridge';
import { createElement } from './dom';
import type { MapData } from './mapData';
import { MapScene } from './mapScene';

/** Inlined by `scripts/build-map.ts`. */
declare const MAP_DATA: MapData;

async function startPage(): Promise<void> {
  await Promise.all([...document.fonts].map((font) => font.load()));
  const container = document.body.appendChild(createElement('map'));
  const scene = new MapScene(container, MAP_DATA);
  subscribeToCommands((command) => scene.applyCommand(command));
  postEvent({ type: 'ready' });
}

function reportFailure(): void {
  postEvent({ type: 'failed' });
}

window.addEventListener('error', reportFailure);
startPage().catch(reportFailure);
