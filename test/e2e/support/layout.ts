/** Runs in the page. Lists what is too small, clipped or off screen among the things on show. */
export function layoutFaults({ clientTarget, clientText }) {
  const faults = [];
  const isOnShow = (node) =>
    node.checkVisibility({ opacityProperty: true }) &&
    !node.closest(
      '[aria-hidden="true"], [data-testid="dev-panel"], [data-testid="announcer"], svg, noscript',
    );
  const sticksOut = (inner, outer, sides) =>
    sides.some(
      (side) =>
        (side === 'left' || side === 'top' ? outer[side] - inner[side] : inner[side] - outer[side]) > 2,
    );
  const screen = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
  const ALL_SIDES = ['left', 'right', 'top', 'bottom'];
  // Pages scroll up and down. An item in the runner never does.
  const sidesFor = (node) => (node.closest('[data-testid^="phase-"]') ? ALL_SIDES : ['left', 'right']);

  for (const control of [
    ...document.querySelectorAll('button, input, textarea, [role=radio], [role=checkbox], [role=switch]'),
  ].filter(isOnShow)) {
    const box = control.getBoundingClientRect();
    const least = control.closest('[data-testid="stage-box"]') ? clientTarget : 48;
    if (Math.round(Math.min(box.width, box.height)) < least)
      faults.push(`Under ${least}: ${control.ariaLabel}`);
    if (sticksOut(box, screen, sidesFor(control))) faults.push(`Off screen: ${control.ariaLabel}`);
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement: holder, data } = walker.currentNode;
    if (!data.trim() || !isOnShow(holder)) continue;
    const frame =
      holder.closest('button, [role=radio], [role=checkbox], [data-testid="stage-box"]') ??
      holder.closest('div, h1').parentElement;
    for (const { 0: word, index } of data.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const box = range.getBoundingClientRect();
      if (
        sticksOut(box, screen, sidesFor(holder)) ||
        sticksOut(box, frame.getBoundingClientRect(), ALL_SIDES)
      )
        faults.push(`Clipped: ${word}`);
    }
    if (
      holder.closest('[data-testid="stage-box"]') &&
      parseFloat(getComputedStyle(holder).fontSize) < clientText
    )
      faults.push(`Small type: ${data}`);
  }
  return faults;
}

/** The least that a client taps and reads, from the design. */
export const leastSizes = (viewport) =>
  viewport === 'phone' ? { clientTarget: 56, clientText: 20 } : { clientTarget: 104, clientText: 28 };
