export interface Limits {
  smallestTarget: number;
  smallestText: number;
}

/** Runs in the page, so it can use nothing from outside itself. It leaves the page scrolled anywhere. */
export function layoutFaults({ smallestTarget, smallestText }: Limits): string[] {
  const CONTROLS = 'textarea, [role=button], [role=switch], [role=radio], [role=checkbox], [role=slider]';
  const app = document.getElementById('app')!;
  const faults = new Set<string>();
  const nameOf = (element: Element) =>
    `“${(element.ariaLabel ?? element.textContent).replace(/\s+/g, ' ').slice(0, 48)}”`;
  const isShown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');

  /** The letters of a line, without the leading above and below them. */
  const ink = ({ x, y, width, height }: DOMRect) => new DOMRect(x, y + height * 0.2, width, height * 0.6);

  function isCutOff(box: DOMRect, from: Element): boolean {
    let [scrollsAcross, scrollsDown] = [false, false];
    for (let holder: Element | null = from; holder && app.contains(holder); holder = holder.parentElement) {
      const { display, overflowX, overflowY } = getComputedStyle(holder);
      if (display === 'inline' || display === 'contents') continue;
      const { left, right, top, bottom } = holder.getBoundingClientRect();
      scrollsAcross ||= overflowX === 'auto';
      if (!scrollsAcross && (box.left < left - 1 || box.right > right + 1) && isDrawn(holder)) return true;
      if (!scrollsDown && box.top < top - holder.scrollTop - 1 && isDrawn(holder)) return true;
      scrollsDown ||= overflowY === 'auto';
      if (!scrollsDown && box.bottom > bottom + 1 && isDrawn(holder)) return true;
    }
    return false;
  }

  /** Whether its edge shows, by clipping, a fill or a border. */
  function isDrawn(element: Element): boolean {
    const { overflow, backgroundColor, borderLeftWidth } = getComputedStyle(element);
    return overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)' || borderLeftWidth !== '0px';
  }

  function scrollerOf(element: Element | null): Element | null {
    return !element || getComputedStyle(element).overflowY === 'auto'
      ? element
      : scrollerOf(element.parentElement);
  }

  const words: { box: DOMRect; holder: Element; scroller: Element | null }[] = [];
  const texts = document.createTreeWalker(app, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    const holder = text.parentElement!;
    if (!isShown(holder) || !text.data.trim()) continue;
    const size = parseFloat(getComputedStyle(holder).fontSize);
    if (size < smallestText) faults.add(`${nameOf(holder)} is only ${size} pt`);
    const scroller = scrollerOf(holder);
    for (const { 0: word, index } of text.data.matchAll(/[^\s/–—-]+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0).map(ink);

      if (lines.length > 1) faults.add(`“${word}” breaks in the middle`);
      if (lines.some((box) => isCutOff(box, holder))) faults.add(`${nameOf(holder)} is clipped or overflows`);
      words.push(...lines.map((box) => ({ box, holder, scroller })));
    }
  }

  words.forEach(({ box, holder, scroller }, index) => {
    const under = words.find(
      (other, earlier) =>
        earlier < index &&
        other.holder !== holder &&
        other.scroller === scroller &&
        Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left) > 1 &&
        Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top) > 1,
    );
    if (under) faults.add(`${nameOf(holder)} overlaps ${nameOf(under.holder)}`);
  });

  for (const scroller of new Set(words.map((word) => word.scroller))) {
    if (scroller && scroller.clientHeight < Math.min(scroller.scrollHeight - 1, app.clientHeight / 3))
      faults.add(`Only ${scroller.clientHeight} pt are left to scroll in`);
  }

  for (const control of [...app.querySelectorAll(CONTROLS)].filter(isShown)) {
    if (isCutOff(control.getBoundingClientRect(), control)) faults.add(`${nameOf(control)} is cut off`);
    if (control instanceof HTMLTextAreaElement && control.scrollHeight > control.clientHeight + 1)
      faults.add(`${nameOf(control)} hides some of its text`);
    control.scrollIntoView({ block: 'center', inline: 'nearest' });
    const { x, y, width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < smallestTarget - 0.05)
      faults.add(`${nameOf(control)} is only ${width.toFixed(1)} × ${height.toFixed(1)} pt`);
    // A system prompt makes the app inert.
    const takesTaps = !app.inert && control.ariaDisabled !== 'true';
    if (takesTaps && !control.contains(document.elementFromPoint(x + width / 2, y + height / 2)))
      faults.add(`${nameOf(control)} can’t be reached`);
  }
  return [...faults];
}
