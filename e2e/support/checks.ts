import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

/** Waits for the fonts, and for fades and slides to end. */
async function settle(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(({effect}) => effect?.getComputedTiming().endTime !== Infinity)
        .map(({finished}) => finished),
    );
  });
}

/** What axe rates serious or critical, a line for each element. */
export async function findAccessFaults(page: Page, within = 'html') {
  await settle(page);
  const {violations} = await new AxeBuilder({page}).include(within).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/**
 * Text that an ellipsis, a clipping box or the window's edge cuts off.
 * Text that can be scrolled into view, or is wholly out of sight, is not cut off.
 */
export async function findCutOffText(page: Page) {
  await settle(page);
  return page.evaluate(() => {
    const AXES = [
      {overflow: 'overflowX', start: 'left', end: 'right'},
      {overflow: 'overflowY', start: 'top', end: 'bottom'},
    ] as const;

    function isCutOff(node: Node, parent: HTMLElement) {
      const range = document.createRange();
      range.selectNodeContents(node);
      const text = range.getBoundingClientRect();
      const fontSize = parseFloat(getComputedStyle(parent).fontSize);
      let cut = false;
      for (const {overflow, start, end} of AXES) {
        // A font's line box is taller than its ink.
        const slack = start === 'top' ? fontSize * 0.3 : 1;
        for (let box: Element | null = parent; box; box = box.parentElement) {
          const style = getComputedStyle(box);
          if (/auto|scroll/.test(style[overflow])) {
            break;
          }
          if (style[overflow] !== 'visible') {
            const edges = box.getBoundingClientRect();
            if (text[start] >= edges[end] || text[end] <= edges[start]) {
              return box === parent;
            }
            cut ||=
              text[start] < edges[start] - slack ||
              text[end] > edges[end] + slack;
          }
        }
      }
      return cut;
    }

    const found = new Set<string>();
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (texts.nextNode()) {
      const {parentElement: parent, textContent} = texts.currentNode;
      if (
        textContent?.trim() &&
        parent?.checkVisibility({
          opacityProperty: true,
          visibilityProperty: true,
        }) &&
        !parent.closest('[inert]') &&
        isCutOff(texts.currentNode, parent)
      ) {
        found.add(parent.textContent);
      }
    }
    return [...found];
  });
}
