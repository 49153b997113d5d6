.system {
  position: absolute;
  inset: 0;
  font-size: 16px;
  pointer-events: none;
  user-select: none;
}

.system .filled {
  border-radius: 99px;
}

.page {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: calc(var(--top) + 12px) 0 26px;
  background-color: #000;
  pointer-events: auto;
}

.scrolls {
  flex: 1;
  overflow: hidden auto;
  padding-inline: 16px;
  scrollbar-width: none;
}

.wallpaper {
  background:
    radial-gradient(110% 50% at 90% 100%, #8a6f9ab3, transparent),
    radial-gradient(100% 45% at 0% 62%, #3f6690b3, transparent), linear-gradient(#1b2643, #3a4563);
}

.android .wallpaper {
  background:
    radial-gradient(110% 50% at 10% 100%, #5c8578b3, transparent),
    radial-gradient(100% 45% at 100% 45%, #356876b3, transparent), linear-gradient(#14262d, #27434a);
}

/* Bars */

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  justify-content: space-between;
  height: var(--top);
  padding: 2px 8% 0 9%;
  font-family: var(--semibold);
}

.android .status-bar {
  padding-inline: 24px;
  font-size: 14px;
}

.status-bar > span {
  display: flex;
  gap: 6px;
  align-items: center;
}

.status-bar [data-time]::before {
  content: attr(data-time);
}

.island {
  position: absolute;
  inset: 10px 10px auto;
  display: flex;
  justify-content: center;
}

.island > * {
  pointer-events: auto;
}

.home-bar {
  position: absolute;
  inset: auto 30% 0;
  height: 20px;
  pointer-events: auto;
}

.home-bar::before {
  content: '';
  display: block;
  height: 5px;
  margin: 0 10px;
  border-radius: 3px;
  background: #ffffffb3;
}

.home-bar:hover::before {
  background: #fff;
}

/* Home screen */

.apps {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  margin: 22px 0 12px;
}

.dock {
  display: flex;
  gap: 30px;
  justify-content: center;
  margin: 4px 14px 0;
  padding: 14px 0 8px;
  border-radius: 34px;
  background: #00000038;
}

.app {
  display: grid;
  gap: 5px;
  justify-items: center;
  font-size: 12px;
  white-space: nowrap;
}

.tile {
  display: grid;
  place-items: center;
  width: 58px;
  height: 58px;
  overflow: hidden;
  border-radius: 14px;
  background: linear-gradient(#ffffff30, transparent) #5d5d63;
}

.android .tile {
  border-radius: 50%;
}

.tile.shielded {
  filter: brightness(0.5) saturate(0.6);
}

/* Lock screen */

.lock {
  align-items: center;
}

.lock > * {
  flex: none;
}

.lock .date {
  display: flex;
  gap: 6px;
  align-items: center;
  max-width: 100%;
  margin-top: 8px;
  font-family: var(--semibold);
  white-space: nowrap;
}

.clock {
  font: 92px / 1.1 var(--semibold);
  letter-spacing: -3px;
}

.android .clock {
  font-family: var(--regular);
}

.activities {
  align-self: stretch;
  margin-top: auto;
  padding-top: 20px;
}

.unlock,
.alert small {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 24px;
  font-size: 14px;
}

/* The alarm's alert */

.alert {
  position: absolute;
  display: flex;
  flex-direction: column;
  cursor: grab;
  overflow-wrap: anywhere;
  pointer-events: auto;
  touch-action: none;
  transition: translate 0.2s;
  animation: appear 0.25s;
}

.alert :is(header, footer),
.scrim footer {
  display: flex;
  gap: 12px;
}

.alert h2,
.scrim h2 {
  font-family: var(--semibold);
}

.alert p {
  color: #d6d6dc;
}

.alert.fills {
  inset: 0;
  padding: calc(var(--top) + 10%) 28px 24px;
  background: linear-gradient(#000 45%, #2e1a00);
  text-align: center;
}

.android .alert.fills {
  background: linear-gradient(#070b24, #2a1b54 60%, #6d2c52);
}

.fills header {
  flex: 1;
  flex-direction: column;
  align-items: center;
}

.fills h2 {
  font-size: 22px;
}

.fills footer {
  flex-direction: column;
}

.fills .filled {
  min-height: 60px;
  font-size: 19px;
}

.alert.banner {
  inset: var(--top) 10px auto;
  gap: 14px;
  padding: 16px;
  border-radius: 28px;
  background: #111113;
  box-shadow:
    0 0 0 1px #ffffff1f,
    0 14px 40px #000b;
}

.android .alert.banner {
  background: #272b2f;
}

.banner p {
  font-size: 14px;
}

:is(.banner, .scrim) .filled {
  flex: 1;
}

/* Prompts and the app picker */

.page.scrim {
  align-items: center;
  justify-content: center;
  background: #000000a6;
  animation: appear 0.15s;
}

.scrim section {
  display: grid;
  gap: 14px;
  width: min(304px, 92%);
  padding: 22px 16px 16px;
  border-radius: 30px;
  background: #2c2c2e;
  box-shadow: 0 0 0 1px #ffffff1a;
  text-align: center;
}

.scrim section > :first-child {
  justify-self: center;
}

.scrim h2 {
  margin-bottom: 4px;
  font-size: 17px;
}

/* Settings, other apps and the shield */

.system .rows {
  border-radius: 12px;
  background: var(--card);
}

.settings .link {
  display: flex;
  align-items: center;
  min-height: 44px;
  margin: -10px 0 0 -6px;
  color: var(--link);
}

.settings h2,
.message h2 {
  font: 28px var(--bold);
}

.settings h3 {
  margin: 22px 16px 8px;
  color: var(--secondary);
  font-size: 13px;
  text-transform: uppercase;
}

.page.message {
  gap: 14px;
  align-items: center;
  justify-content: center;
  padding-inline: 32px;
  text-align: center;
}

.message .filled {
  min-width: 180px;
  margin-top: 20px;
}

/* What the screen reader says */

.caption {
  position: absolute;
  inset: var(--top) 16px auto;
  padding: 8px 12px;
  border-radius: 10px;
  background: #fff;
  color: #000;
  text-align: center;
  animation: appear 0.3s 3s reverse both;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
