import {
  acceptSignature,
  continueToSign,
  dragFinger,
  drawSignature,
  fillSignature,
  getSignatureImage,
  getSignaturePad,
  handToCustomer,
  openReadingStep,
  openSignOff,
  readInk,
  shareReport,
  takeSignOff,
} from './steps/signOff.js';
import { openTicket } from './steps/tickets.js';
import { expect, test } from './support/fixtures.js';

const SIGNER_NAME = 'Jordan Ellis';
const WHITE = [255, 255, 255, 255];
const INK = [16, 24, 40, 255];

function createSignableTicket(desk) {
  return desk.technician.api.createTicket({ status: 'in_progress' });
}

async function openReview(phone, member) {
  await phone.launchSignedIn(member);
  await openTicket(phone, 'Printer offline');
  await openSignOff(phone.page);
  await expect(phone.page.getByRole('button', { name: 'Hand to customer' })).toBeVisible();
}

async function openSigning(phone, member) {
  await openReview(phone, member);
  await handToCustomer(phone.page);
}

/** Returns the RGBA values of the image's darkest pixel and of its four corners. */
function samplePixels(image) {
  return image.evaluate(async (element) => {
    await element.decode();
    const { naturalWidth: width, naturalHeight: height } = element;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(element, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    const pixels = Array.from({ length: width * height }, (_, index) => [...data.subarray(index * 4, index * 4 + 4)]);
    return {
      darkestPixel: pixels.reduce((darkest, pixel) => (pixel[0] < darkest[0] ? pixel : darkest)),
      cornerPixels: [0, width - 1, width * (height - 1), width * height - 1].map((index) => pixels[index]),
    };
  });
}

test('Acceptance check 9: a blank signature is refused, and a real one resolves the ticket', async ({
  phone,
  page,
  desk,
}) => {
  const { api } = desk.technician;
  const ticket = await createSignableTicket(desk);
  await openSigning(phone, desk.technician);

  await page.getByRole('button', { name: 'Accept' }).tap();

  await expect(page.getByText('Signature required')).toBeVisible();
  expect(await api.findRecord('tickets', ticket.id)).toMatchObject({ status: 'in_progress', signatureId: null });
  await phone.expectAccessible();

  await fillSignature(page, SIGNER_NAME);
  await acceptSignature(page);

  await expect(page.getByRole('button', { name: 'Status: Resolved' })).toBeVisible();
  await expect(getSignatureImage(page, SIGNER_NAME)).toBeVisible();
  await expect.poll(() => api.findRecord('tickets', ticket.id)).toMatchObject({ status: 'resolved' });
  expect(await api.listRecords('signatures')).toMatchObject([{ ticketId: ticket.id, signerName: SIGNER_NAME }]);
  await phone.expectAccessible();
});

test('reading again and opening the keyboard leave the pad and its strokes unchanged', async ({
  phone,
  page,
  desk,
}) => {
  await createSignableTicket(desk);
  await openSigning(phone, desk.technician);
  await drawSignature(page);
  const expectedInk = await readInk(page);
  const expectedPadBox = await getSignaturePad(page).boundingBox();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await continueToSign(page);
  // The browser has no keyboard, so the window shrinks by a keyboard's height.
  await page.getByRole('textbox', { name: 'Signer name' }).tap();
  await page.setViewportSize({ width: 390, height: 508 });
  await expect(page.getByRole('textbox', { name: 'Signer name' })).toBeInViewport({ ratio: 1 });
  expect((await getSignaturePad(page).boundingBox()).height).toBe(expectedPadBox.height);
  await page.setViewportSize({ width: 390, height: 844 });

  expect(expectedInk).toContain('Q');
  expect(await readInk(page)).toBe(expectedInk);
  await expect.poll(() => getSignaturePad(page).boundingBox()).toEqual(expectedPadBox);
});

test('a signature taken in dark mode reaches the server as dark ink on white', async ({
  phone,
  page,
  secondPhone,
  desk,
}) => {
  await createSignableTicket(desk);
  await page.emulateMedia({ colorScheme: 'dark' });
  await openReview(phone, desk.technician);

  await takeSignOff(page, SIGNER_NAME);

  await secondPhone.launchSignedIn(desk.manager);
  await openTicket(secondPhone, 'Printer offline');
  expect(await samplePixels(getSignatureImage(secondPhone.page, SIGNER_NAME))).toEqual({
    darkestPixel: INK,
    cornerPixels: [WHITE, WHITE, WHITE, WHITE],
  });
});

test('on a 320 × 568 phone the summary fills the screen, and the signing step needs no scrolling', async ({
  phone,
  page,
  desk,
}) => {
  const { id: ticketId, customerId } = await createSignableTicket(desk);
  await desk.technician.api.createContact({ customerId, name: SIGNER_NAME, email: 'jordan@example.com' });
  await desk.technician.api.createComment({ ticketId, internal: false, body: 'Replaced the toner.\n'.repeat(40) });
  await page.setViewportSize({ width: 320, height: 568 });
  await openReview(phone, desk.technician);

  await openReadingStep(page);
  expect((await page.getByLabel('Work summary').boundingBox()).height).toBeGreaterThan(420);
  await phone.expectAccessible();
  await continueToSign(page);
  await page.getByRole('button', { name: SIGNER_NAME }).click();

  await expect(getSignaturePad(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('checkbox', { name: 'jordan@example.com' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Accept' })).toBeInViewport({ ratio: 1 });
});

test('a summary of 200 comments and 30 photos mounts only the rows near the viewport', async ({
  phone,
  page,
  desk,
}) => {
  const { api } = desk.technician;
  const { id: ticketId } = await createSignableTicket(desk);
  const photoKey = await api.uploadDemoImage();
  for (let index = 0; index < 200; index += 1) {
    await api.createComment({
      ticketId,
      internal: false,
      body: `Step ${index}`,
      photoKeys: index < 30 ? [photoKey] : [],
    });
  }
  await openReview(phone, desk.technician);

  await openReadingStep(page);

  await expect(page.getByText('Step 0')).toBeVisible();
  expect(await page.getByText(/^Step \d+$/).count()).toBeLessThan(20);
});

test('a stroke that leaves the pad keeps its ink inside', async ({ phone, page, desk }) => {
  await createSignableTicket(desk);
  await openSigning(phone, desk.technician);
  const pad = getSignaturePad(page);

  await dragFinger(pad, [[0.5, 0.2, -0.2, -0.4].map((yFraction) => [0.5, yFraction])]);

  await expect.poll(() => readInk(page)).toMatch(/L179\.0 6\.0$/);
});

test('a double tap on Accept stores one signature and stays on the thank-you screen', async ({ phone, page, desk }) => {
  await createSignableTicket(desk);
  await openSigning(phone, desk.technician);
  await fillSignature(page, SIGNER_NAME);

  await page.getByRole('button', { name: 'Accept' }).dblclick({ delay: 100 });

  await expect.poll(() => desk.manager.api.listRecords('signatures')).toHaveLength(1);
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await phone.expectAccessible();
});

test('a cost edited after signing changes neither the signed summary nor the report', async ({ phone, page, desk }) => {
  const { id: ticketId } = await createSignableTicket(desk);
  const cost = await desk.manager.api.createCost({ ticketId, quantity: '3', unitPrice: '12.50' });
  await openReview(phone, desk.technician);
  await takeSignOff(page, SIGNER_NAME);
  await expect.poll(() => desk.manager.api.listRecords('signatures')).toHaveLength(1);
  // Once the signature is sent, the server's re-encoded image replaces the queued file.
  await expect(page.getByText('Pending').filter({ visible: true })).toHaveCount(0);
  const expectedReport = await shareReport(phone);

  await desk.manager.api.updateRecord('costs', cost.id, { unitPrice: '99.00' });
  await page.getByRole('tab', { name: 'Time & costs' }).click();
  await expect(page.getByRole('heading', { name: 'Costs · $297.00' })).toBeVisible();
  await page.getByRole('tab', { name: 'Overview' }).click();

  expect(expectedReport).toContain('$37.50');
  expect(await shareReport(phone)).toBe(expectedReport);
  await page.getByRole('button', { name: 'Signed summary' }).click();
  await expect(page.getByRole('dialog', { name: 'Signed summary' })).toContainText('Parts and other costs$37.50');
});

test('two members signing at once produce one sign-off, and the other signature stays on its phone', async ({
  phone,
  page,
  secondPhone,
  desk,
}) => {
  await createSignableTicket(desk);
  await openSigning(phone, desk.technician);
  await openSigning(secondPhone, desk.manager);
  await fillSignature(page, SIGNER_NAME);
  await fillSignature(secondPhone.page, 'Ana Silva');

  await Promise.all([acceptSignature(page), acceptSignature(secondPhone.page)]);

  await expect.poll(() => desk.manager.api.listRecords('signatures')).toHaveLength(1);
  const [{ signerName }] = await desk.manager.api.listRecords('signatures');
  const [refusedPhone, refusedName] = signerName === SIGNER_NAME ? [secondPhone, 'Ana Silva'] : [phone, SIGNER_NAME];
  await expect(refusedPhone.page.getByRole('button', { name: 'Reopen and send' })).toBeVisible();
  await refusedPhone.restart();
  await openTicket(refusedPhone, 'Printer offline');
  await expect(getSignatureImage(refusedPhone.page, refusedName)).toBeVisible();
  await expect(getSignatureImage(refusedPhone.page, signerName)).toBeVisible();
  expect(await desk.manager.api.listRecords('signatures')).toHaveLength(1);
});

test('"Reopen and send" delivers a sign-off that was queued while the ticket was closed elsewhere', async ({
  phone,
  page,
  desk,
}) => {
  const { api } = desk.manager;
  const ticket = await createSignableTicket(desk);
  await openReview(phone, desk.technician);
  await phone.goOffline();
  await takeSignOff(page, SIGNER_NAME);
  await api.updateRecord('tickets', ticket.id, { status: 'closed' });
  await phone.goOnline();
  await expect(page.getByText('This ticket was closed by Maya Reyes before the sign-off arrived.')).toBeVisible();

  await page.getByRole('button', { name: 'Reopen and send' }).click();

  await expect.poll(() => api.listRecords('signatures')).toMatchObject([{ signerName: SIGNER_NAME }]);
  const [signature] = await api.listRecords('signatures');
  expect(await api.findRecord('tickets', ticket.id)).toMatchObject({ status: 'resolved', signatureId: signature.id });
  await expect(page.getByRole('button', { name: 'Status: Resolved' })).toBeVisible();
  await expect(getSignatureImage(page, SIGNER_NAME)).toBeVisible();
});

test('the pad refuses 20 taps on one spot, and accepts a large X of 18 points', async ({ phone, page, desk }) => {
  await createSignableTicket(desk);
  await openSigning(phone, desk.technician);
  await page.getByRole('textbox', { name: 'Signer name' }).fill(SIGNER_NAME);
  const steps = Array.from({ length: 9 }, (_, index) => index / 8);

  await dragFinger(getSignaturePad(page), Array(20).fill([[0.5, 0.4]]));
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText('Signature required')).toBeVisible();

  await dragFinger(getSignaturePad(page), [
    steps.map((step) => [0.3 + 0.4 * step, 0.1 + 0.6 * step]),
    steps.map((step) => [0.7 - 0.4 * step, 0.1 + 0.6 * step]),
  ]);
  await acceptSignature(page);
  await expect(getSignatureImage(page, SIGNER_NAME)).toBeVisible();
});

test('a price that changed after signing is signed for again while offline', async ({ phone, page, desk }) => {
  const { api } = desk.manager;
  const ticket = await createSignableTicket(desk);
  const cost = await api.createCost({ ticketId: ticket.id, quantity: '1', unitPrice: '10' });
  await openReview(phone, desk.technician);
  await takeSignOff(page, 'Ana Silva');
  await expect.poll(() => api.listRecords('signatures')).toHaveLength(1);
  await api.updateRecord('costs', cost.id, { unitPrice: '25' });
  await expect(page.getByText('Changed since it was signed')).toBeVisible();
  await phone.expectAccessible();

  await phone.goOffline();
  await page.getByRole('button', { name: 'Sign again' }).click();
  await takeSignOff(page, SIGNER_NAME);
  await expect(page.getByText('Changed since it was signed')).toBeHidden();
  expect(await shareReport(phone)).toContain('$25.00');
  await phone.goOnline();

  await expect
    .poll(() => api.listRecords('signatures'))
    .toMatchObject([{ workSummary: { costTotal: '10.00' } }, { workSummary: { costTotal: '25.00' } }]);
});
