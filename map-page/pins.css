.pin,
.cluster {
  position: absolute;
  box-sizing: border-box;
  border: 1.5px solid #fff;
  box-shadow: 0 2px 5px rgb(0 0 0 / 25%);
  font-weight: 700;
}

.pin:active,
.cluster:active {
  filter: brightness(0.88);
}

/* Extends the touch target to 44 points. */
.pin::before,
.cluster::before {
  content: '';
  position: absolute;
  inset: -10px -7px;
}

.pin {
  bottom: 6px;
  min-width: 64px;
  padding: 0 8px;
  border-radius: 17px;
  background: var(--fill);
  color: var(--onFill);
  line-height: 25px;
  text-align: center;
  transform: translateX(-50%);
  white-space: nowrap;
}

/* The tip, which touches the position. */
.pin::after {
  content: '';
  position: absolute;
  top: calc(100% - 0.5px);
  left: calc(50% - 6px);
  border: 6px solid transparent;
  border-top: 7px solid var(--fill);
  border-bottom: 0;
}

.pin[aria-pressed='true'] {
  min-width: 68px;
  border: 2.5px solid var(--fill);
  background: var(--onFill);
  color: var(--fill);
  font-size: 14px;
  line-height: 29px;
}

.pin[aria-pressed='true']::after {
  top: calc(100% + 1px);
}

.cluster {
  border-radius: 50%;
  transform: translate(-50%, -50%);
}

.cluster-count {
  position: absolute;
  inset: 4px;
  display: grid;
  place-items: center;
  border-radius: 50%;
  background: var(--surface);
  color: var(--text);
}

.cluster[aria-pressed='true'] {
  transform: translate(-50%, -50%) scale(1.18);
}

.cluster[aria-pressed='true'] .cluster-count {
  background: var(--accent);
  box-shadow: inset 0 0 0 1.5px var(--surface);
  color: var(--surface);
}
