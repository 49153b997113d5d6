/* The guide */

.guide {
  grid-area: guide;
  display: grid;
  gap: 18px;
  color: #c4c4d0;
}

.guide header {
  display: flex;
  gap: 14px;
  align-items: center;
}

.guide header strong {
  display: block;
  color: #fff;
  font: 28px / 1.1 var(--bold);
  letter-spacing: -0.5px;
}

.guide > p {
  font-size: 15px;
  line-height: 1.5;
}

.guide li {
  display: grid;
  grid-template-columns: 24px 1fr;
  gap: 2px 12px;
  margin-inline: -14px;
  padding: 12px 14px;
  border-radius: 12px;
}

.guide li strong {
  color: #fff;
  font: 15px / 24px var(--semibold);
}

.number {
  grid-row: span 2;
  display: flex;
  align-items: center;
  justify-content: center;
  height: 24px;
  border-radius: 50%;
  background: #ffffff1f;
  font: 13px var(--semibold);
}

.number::before {
  content: attr(data-number);
}

.guide [aria-current] {
  background: #ff95001a;
  box-shadow: inset 0 0 0 1px #ff950059;
}

[aria-current] .number {
  background: var(--morning);
  color: #000;
}

/* The controls */

.controls {
  grid-area: controls;
  display: grid;
  grid-auto-rows: max-content;
  gap: 12px;
  height: 100%;
  /* Centred with its drawers shut, and still when one opens. */
  padding-block: max(18px, 50vh - 384px) 18px;
  box-sizing: border-box;
  overflow: hidden auto;
  scrollbar-width: thin;
  scrollbar-color: #ffffff30 transparent;
}

.card {
  overflow: hidden;
  border-radius: 16px;
  background: #ffffff0f;
  box-shadow: inset 0 0 0 1px #ffffff12;
}

.readout {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 12px 12px 16px;
  color: #c4c4d0;
  font-variant-numeric: tabular-nums;
}

/* Drawn by CSS, so that a test looking for a time or a date finds only the app's. */
[data-shown]::before {
  content: attr(data-shown);
}

.readout strong {
  color: #fff;
  font-family: var(--bold);
  font-size: 30px;
  line-height: 1.15;
}

.readout small {
  display: block;
}

.keys {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 8px;
  margin: 0 12px 12px;
}

.keys + .keys {
  margin-top: -4px;
}

.filled.key {
  flex-direction: column;
  gap: 2px;
  padding: 7px 0;
  background: #ffffff14;
  font-size: 13px;
}

.filled.key:enabled:hover {
  background: #ffffff24;
}

.segments {
  display: flex;
  margin: 12px 12px 8px;
  padding: 2px;
  border-radius: 10px;
  background: #00000047;
}

.segments button {
  flex: 1;
  height: 34px;
  border-radius: 8px;
  color: #c4c4d0;
}

.segments [aria-pressed='true'] {
  background: #ffffff2b;
  color: #fff;
  font-family: var(--semibold);
}

.controls details + details {
  border-top: 1px solid #ffffff12;
}

.controls details[open] {
  display: flow-root;
  background: #00000030;
}

.controls summary {
  display: flex;
  gap: 10px;
  align-items: center;
  height: 46px;
  padding: 0 12px;
  font-family: var(--semibold);
  white-space: nowrap;
}

.controls :is(summary, button.row:enabled):hover {
  background: #ffffff0a;
}

.controls summary small {
  flex: 1;
  overflow: hidden;
  color: #b4b4c0;
  font-family: var(--regular);
  text-align: right;
  text-overflow: ellipsis;
}

.controls [open] summary > :last-child {
  rotate: 90deg;
}

.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 26px;
  height: 26px;
  border-radius: 7px;
}

.controls select {
  max-width: 60%;
  height: 32px;
  padding: 0 6px;
  border-radius: 8px;
  background: #34324e;
}

.controls .action {
  color: #6fb4ff;
}

.controls details p {
  padding: 0 16px 12px;
  color: #b4b4c0;
  font-size: 13px;
}

.controls details [role='alert'] {
  color: #ff8a84;
}

.drop-zone {
  position: relative;
  display: flex;
  gap: 12px;
  align-items: center;
  margin: 0 12px 12px;
  padding: 12px;
  border: 1px dashed #ffffff4d;
  border-radius: 12px;
  color: #c4c4d0;
  font-size: 13px;
}

.drop-zone:is(:hover, :focus-within) {
  border-color: var(--link);
}

.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.gallery {
  max-width: 96vw;
  max-height: 94vh;
  padding: 0;
  border: 0;
  border-radius: 16px;
}

.gallery::backdrop {
  background: #000000a6;
}

@media (max-width: 1199px) {
  .guide {
    gap: 12px;
    padding-block: 18px 12px;
  }

  .guide > p,
  .guide li:not([aria-current]) {
    display: none;
  }

  .guide li {
    margin: 0;
  }

  .controls {
    padding-top: 0;
  }
}
