// A notice shows for a few seconds, which a busy machine can let pass between two looks at the page.

/** Runs inside a page, and keeps the lines of the notices that have shown since the last press or key. */
export function keepNotices() {
  const lines = new Set();
  window.noticeLines = lines;
  for (const type of ['pointerdown', 'keydown']) window.addEventListener(type, () => lines.clear(), { capture: true });
  new MutationObserver(() => {
    const notice = document.getElementById('notice');
    for (const line of notice?.innerText.split('\n') ?? []) lines.add(line);
  }).observe(document, { childList: true, characterData: true, subtree: true });
}

export async function hasShownNotice(page, text) {
  const lines = await page.evaluate(() => [...(window.noticeLines ?? [])]);
  return lines.some((line) => (typeof text === 'string' ? line === text : text.test(line)));
}
