/* Shared by the system's screens and the panel. `:where` keeps these below React Native's own styles. */
.system,
.guide,
.controls {
  font: 14px / 1.4 var(--regular);
}

:where(.system, .guide, .controls) :where(*) {
  box-sizing: border-box;
}

:where(.system, .guide, .controls) :where(h1, h2, h3, p, ol, button, select, strong, small) {
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

:where(.system, .guide, .controls) :where(button, select, summary) {
  cursor: pointer;
}

:where(.system, .controls) button:active {
  opacity: 0.7;
}

:where(.system, .controls) button:disabled {
  opacity: 0.4;
  cursor: default;
}

:where(.system, .controls) :focus-visible {
  outline: 2px solid var(--link);
  outline-offset: -2px;
}

.filled {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 12px;
  background: var(--button);
  font-family: var(--semibold);
  white-space: nowrap;
}

.filled.glass {
  background: #ffffff1f;
}

.filled.morning {
  background: var(--morning);
  color: #000;
}

.filled:enabled:hover {
  filter: brightness(1.12);
}

.row {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  min-height: 44px;
  padding: 0 16px;
  text-align: left;
}

* + .row {
  border-top: 1px solid #ffffff12;
}

.toggle {
  flex: none;
  width: 42px;
  padding: 2px;
  border-radius: 13px;
  background: #48484c;
  transition: background 0.15s;
}

.toggle::before {
  content: '';
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: #fff;
  transition: translate 0.15s;
}

[aria-checked='true'] > .toggle {
  background: #34c759;
}

[aria-checked='true'] > .toggle::before {
  translate: 16px;
}

@media (prefers-reduced-motion) {
  :is(.alert, .scrim, .toggle),
  .toggle::before {
    animation: none !important;
    transition: none !important;
  }
}
