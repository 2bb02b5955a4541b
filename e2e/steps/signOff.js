import { expect } from '@playwright/test';

const LOOP_POINT_COUNT = 56;

// Coordinates are fractions of the pad's width and height: a looped word, an underline and the dot of an "i".
const SIGNATURE_STROKES = [
  Array.from({ length: LOOP_POINT_COUNT }, (_, index) => {
    const progress = index / (LOOP_POINT_COUNT - 1);
    const angle = progress * 9 * Math.PI;
    return [0.16 + progress * 0.56 + 0.05 * Math.sin(angle), 0.46 + (0.26 - 0.17 * progress) * Math.cos(angle)];
  }),
  [
    [0.3, 0.74],
    [0.55, 0.66],
    [0.82, 0.64],
  ],
  [[0.74, 0.22]],
];

export function getSignaturePad(page) {
  return page.getByRole('img', { name: /^(Signature pad|Panel de firma)/ });
}

export function getSignatureImage(page, signerName) {
  return page.getByRole('img', { name: `Signature of ${signerName}` });
}

/** Returns the path data of everything that is drawn on the pad. */
export function readInk(page) {
  return getSignaturePad(page)
    .locator('path')
    .evaluateAll((paths) => paths.map((path) => path.getAttribute('d') ?? '').join(''));
}

/** Sends real touch input. Each stroke is a list of `[x, y]` fractions of the size of `locator`. */
export async function dragFinger(locator, strokes) {
  const { x, y, width, height } = await locator.boundingBox();
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  for (const stroke of strokes) {
    for (const [index, [xFraction, yFraction]] of stroke.entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x + xFraction * width, y: y + yFraction * height }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await session.detach();
}

export function drawSignature(page) {
  return dragFinger(getSignaturePad(page), SIGNATURE_STROKES);
}

/** Goes from Ticket Detail to the technician's review. */
export async function openSignOff(page) {
  await page.getByRole('button', { name: 'Sign-off', exact: true }).click();
}

/** Goes from the review to the step in which the customer reads. */
export async function openReadingStep(page) {
  await page.getByRole('button', { name: /^(Hand to customer|Set in progress and continue)$/ }).click();
  await expect(page.getByRole('button', { name: 'Continue to sign' })).toBeVisible();
}

export async function continueToSign(page) {
  await page.getByRole('button', { name: 'Continue to sign' }).click();
  await expect(getSignaturePad(page)).toBeVisible();
}

/** Goes from the review, through the reading step, to the signing step. */
export async function handToCustomer(page) {
  await openReadingStep(page);
  await continueToSign(page);
}

/** Ticks "Email me the report", which needs a signer who is a contact with an address. */
export async function requestReport(page) {
  await page.getByRole('checkbox', { name: /^Email me the report, / }).click();
}

export async function fillSignature(page, signerName) {
  await page.getByRole('textbox', { name: 'Signer name' }).fill(signerName);
  await drawSignature(page);
}

/** Accepts the signature, and leaves Sign-off through the thank-you screen. */
export async function acceptSignature(page) {
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Takes a sign-off from the review to the screen that opened it. */
export async function takeSignOff(page, signerName) {
  await handToCustomer(page);
  await fillSignature(page, signerName);
  await acceptSignature(page);
}

/** Shares the report of a signed ticket from Ticket Detail, and returns its HTML. */
export async function shareReport(phone) {
  const { length: sharedCount } = await phone.devTools.getSharedDocuments();
  await phone.page.getByRole('button', { name: 'Share report' }).click();
  await expect.poll(() => phone.devTools.getSharedDocuments()).toHaveLength(sharedCount + 1);
  return (await phone.devTools.getSharedDocuments()).at(-1).content;
}
