import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

/** Android's largest text. A browser has no such setting, so the text is grown in place. */
const LARGEST_TEXT = 2;

const CONDITIONS = [
  { width: 430, height: 932, colorScheme: "dark", textScale: 1 },
  { width: 320, height: 568, colorScheme: "light", textScale: 1 },
  { width: 430, height: 932, colorScheme: "light", textScale: LARGEST_TEXT },
  { width: 320, height: 568, colorScheme: "dark", textScale: LARGEST_TEXT },
];

/**
 * What is on top holds up on small and large phones, in light and dark, and with the largest text:
 * no text is cut off or overlaps, and axe finds nothing serious. `SHOTS=folder` keeps pictures.
 */
export async function expectSound({ page }, name) {
  const original = page.viewportSize();
  for (const { width, height, colorScheme, textScale } of CONDITIONS) {
    const label = `${name}-${width}-${colorScheme}-x${textScale}`;
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await expect(async () => {
      await page.evaluate(scaleText, textScale);
      if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${label}.png` });
      expect(await page.evaluate(findLayoutFaults), label).toEqual([]);
    }).toPass({ timeout: 15_000 });
    if (textScale === 1) expect(await seriousFindings(page), label).toEqual([]);
  }
  await page.setViewportSize(original);
  await page.emulateMedia({ colorScheme: "light" });
  await page.evaluate(scaleText, 1);
}

/** Scales the text that is rendered now to the largest system size. */
export function applyLargestTextSize({ page }) {
  return page.evaluate(scaleText, LARGEST_TEXT);
}

async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
}

/** Runs in the page. Text that caps its own growth says so in `data-most-growth`. */
async function scaleText(scale) {
  const frames = async () => {
    for (let frame = 0; frame < 8; frame++) await new Promise(requestAnimationFrame);
  };
  await frames();
  const texts = [...document.querySelectorAll("div[dir], h1[dir], input, textarea")];
  for (const text of texts) text.grown?.cancel();
  const sizes = texts.map((text) => Number.parseFloat(getComputedStyle(text).fontSize));
  for (const [at, text] of texts.entries()) {
    const growth = Math.min(scale, Number(text.dataset.mostGrowth ?? scale));
    if (growth > 1)
      text.grown = text.animate({ fontSize: `${sizes[at] * growth}px` }, { fill: "forwards" });
  }
  await frames();
}

/** Runs in the page. */
function findLayoutFaults() {
  const faults = [];
  const lines = [];
  const walker = document.createTreeWalker(document.getElementById("root"), NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const block = node.parentElement.closest("div, h1, text");
    const text = node.data.trim();
    if (!text || block.closest("[inert]") || !block.checkVisibility()) continue;

    let scroller = block;
    while (scroller.parentElement && !/auto|scroll/.test(getComputedStyle(scroller).overflow))
      scroller = scroller.parentElement;
    const slidesSideways = /auto|scroll/.test(getComputedStyle(scroller).overflowX);
    // A space at the end of a wrapped line hangs over the edge unseen, so words are measured alone.
    for (const word of node.data.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      for (const box of range.getClientRects()) {
        if (!slidesSideways && (box.left < -1 || box.right > innerWidth + 1))
          faults.push(`off screen: ${text}`);
        lines.push({ block, scroller, text, box });
      }
    }
    const isClipped =
      block.scrollWidth > block.clientWidth + 1 || block.scrollHeight > block.clientHeight + 4;
    if (isClipped && getComputedStyle(block).overflow !== "visible")
      faults.push(`cut off: ${text}`);
  }
  for (const [at, a] of lines.entries()) {
    for (const b of lines.slice(at + 1)) {
      if (a.block === b.block || a.scroller !== b.scroller) continue;
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      // A line's box is taller than its letters.
      if (across > 1 && down > 0.2 * (a.box.height + b.box.height))
        faults.push(`overlap: ${a.text} / ${b.text}`);
    }
  }
  return [...new Set(faults)];
}
