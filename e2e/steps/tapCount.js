import { expect } from '@playwright/test';

/**
 * Counts every press that the page receives from now on, except the strokes on the signature pad.
 * @returns {Promise<() => Promise<number>>} reads the count. A restart of the app ends the count.
 */
export async function startTapCount(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    function countTap({ target }) {
      if (!target.closest('[aria-label^="Signature pad"]')) state.tapCount += 1;
    }
    globalThis.addEventListener('pointerdown', countTap, { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

/** Types into the field that the app has focused. `fill` would move the focus without a tap. */
export async function typeInFocusedField(field, text) {
  await expect(field).toBeFocused();
  await field.pressSequentially(text);
}
