html,
body,
.map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body,
.map.leaflet-container {
  font:
    500 12px/1.2 Inter,
    sans-serif;
  outline: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

.map.leaflet-container {
  background: var(--sea);
}

/* A compositor layer of its own, so that a drag repaints nothing. */
.leaflet-map-pane {
  will-change: transform;
}

.leaflet-labels-pane {
  z-index: 500;
}

.search-mask {
  fill: var(--outside);
  fill-opacity: 1;
  stroke: none;
}

.search-outline {
  fill: none;
  stroke: var(--accent);
  stroke-width: 2;
}

/* Scale and attribution */

.map .leaflet-bottom {
  bottom: var(--bottomInset, 0);
}

.map .leaflet-bottom .leaflet-control {
  margin: 0 12px 6px;
  background: none;
  color: var(--seaText);
  font-size: 8px;
  pointer-events: none;
}

.map .leaflet-control-attribution {
  padding: 0;
  line-height: 1.2;
}

.map .leaflet-control-scale-line {
  padding: 0 4px 1px;
  border: 1px solid;
  border-top: 0;
  background: none;
  color: inherit;
  font-size: 10px;
  text-shadow: none;
}

/* The scale and the attribution no longer fit on one line. */
@media (max-width: 319px) {
  .leaflet-control-scale {
    display: none;
  }
}

/* Place names */

.label-city {
  --dotSize: 7px;
  color: var(--text);
  font-size: 15px;
  font-weight: 700;
}

.label-town {
  --dotSize: 4.5px;
  color: var(--text);
  font-size: 11.5px;
  font-weight: 700;
}

.label-village {
  --dotSize: 4px;
  color: var(--minorText);
  font-size: 11px;
}

.label-sea {
  color: var(--seaText);
  font-size: 11px;
  font-style: italic;
  font-weight: 400;
  letter-spacing: 0.8px;
  line-height: 1.3;
}

.label-dot {
  position: absolute;
  width: var(--dotSize);
  height: var(--dotSize);
  border-radius: 50%;
  background: currentColor;
  box-shadow: 0 0 0 1px var(--halo);
  transform: translate(-50%, -50%);
}

.label-text {
  position: absolute;
  text-align: center;
  text-shadow:
    1px 1px 1px var(--halo),
    -1px 1px 1px var(--halo),
    1px -1px 1px var(--halo),
    -1px -1px 1px var(--halo);
  white-space: pre;
}

.label-sea .label-text {
  text-shadow: none;
}
