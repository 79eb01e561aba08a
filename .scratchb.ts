/** Loads the map page in Chromium and times its frames while a finger drags it. */
import { type Browser, chromium, type Page } from '@playwright/test';

const findChromium=()=>'/usr/bin/chromium';
import { MAP_HTML } from './src/features/map/generated/mapHtml';
import { createMapTheme } from './src/features/map/mapTheme';
import type { MapCommand, MapPin } from './src/features/map/protocol';

const AJACCIO = { lat: 41.91886, lon: 8.73812 };
const SCENARIOS = [
  { pinCount: 900, radiusKm: 20 },
  { pinCount: 900, radiusKm: 5 },
  { pinCount: 12_000, radiusKm: 20 },
  { pinCount: 120_000, radiusKm: 20 },
];
const DRAG_DIRECTIONS = [1, 1, -1, -1, -1, 1];
const STEPS_PER_DRAG = 30;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A spiral that is densest at the centre, as listings are around a town. */
function generatePins(pinCount: number, radiusKm: number): MapPin[] {
  return Array.from({ length: pinCount }, (_, index) => {
    const distanceKm = radiusKm * 0.95 * (index / pinCount) ** 2;
    return {
      id: String(index),
      lat: AJACCIO.lat + (distanceKm / 111) * Math.cos(index * GOLDEN_ANGLE),
      lon: AJACCIO.lon + (distanceKm / 83) * Math.sin(index * GOLDEN_ANGLE),
      label: '€150k',
      tone: index % 2 === 0 ? 'below' : 'above',
    };
  });
}

/** Returns the milliseconds from the start of loading to the page's `ready` event. */
async function loadMapPage(page: Page): Promise<number> {
  await page.evaluate(`
    window.startTime = performance.now();
    window.ReactNativeWebView = { postMessage: () => (window.readyTime ??= performance.now()) };
  `);
  await page.setContent(MAP_HTML);
  await page.waitForFunction('window.readyTime');
  return page.evaluate('readyTime - startTime');
}

/** Returns the milliseconds from posting `commands` to the end of the frame that draws them. */
function timeCommands(page: Page, commands: MapCommand[]): Promise<number> {
  return page.evaluate(
    async (messages) => {
      const startTime = performance.now();
      for (const data of messages) window.dispatchEvent(new MessageEvent('message', { data }));
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve));
      return performance.now() - startTime;
    },
    commands.map((command) => JSON.stringify(command)),
  );
}

/** Returns the intervals between frames during the drags, in ascending order. */
async function timeDrags(page: Page): Promise<number[]> {
  await page.evaluate(`
    window.frameTimes = [];
    const recordFrame = (time) => frameTimes.push(time) && requestAnimationFrame(recordFrame);
    requestAnimationFrame(recordFrame);
  `);
  const session = await page.context().newCDPSession(page);
  for (const direction of DRAG_DIRECTIONS) {
    for (let step = 0; step <= STEPS_PER_DRAG; step += 1) {
      const offset = direction * (step - STEPS_PER_DRAG / 2);
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: 195 - offset * 4, y: 422 + offset * 10 }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  const frameTimes = await page.evaluate<number[]>('frameTimes');
  return frameTimes
    .slice(1)
    .map((time, index) => time - (frameTimes[index] ?? time))
    .sort((first, second) => first - second);
}

async function runScenario(browser: Browser, pinCount: number, radiusKm: number) {
  const viewport = { width: 390, height: 844 };
  const page = await browser.newPage({ viewport, deviceScaleFactor: 2, hasTouch: true });
  const readyMs = await loadMapPage(page);
  const terrainMs = await timeCommands(page, [
    { type: 'setTheme', theme: createMapTheme('light') },
    { type: 'setCircle', circle: { ...AJACCIO, radiusKm } },
  ]);
  const pins = generatePins(pinCount, radiusKm);
  const pinsMs = await timeCommands(page, [{ type: 'setPins', pins }]);
  const intervals = await timeDrags(page);
  await page.close();

  const getPercentile = (ratio: number) =>
    intervals[Math.floor(ratio * (intervals.length - 1))]?.toFixed(1);
  return {
    pins: pinCount,
    'radius (km)': radiusKm,
    'ready (ms)': readyMs.toFixed(0),
    'draw terrain (ms)': terrainMs.toFixed(0),
    'draw pins (ms)': pinsMs.toFixed(0),
    'drag frame, median (ms)': getPercentile(0.5),
    'p95 (ms)': getPercentile(0.95),
    'maximum (ms)': getPercentile(1),
  };
}

async function runBenchmark(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const rows = [];
  for (const { pinCount, radiusKm } of SCENARIOS) {
    rows.push(await runScenario(browser, pinCount, radiusKm));
  }
  await browser.close();
  console.table(rows);
}

void runBenchmark();
