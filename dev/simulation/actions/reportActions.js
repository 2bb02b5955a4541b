import { sendReport } from '@repositories/reportDeliveryRepository';
import { chooseRecord } from '../recordChoice';

/** The address is unique to the action, like the text of the others. */
export function buildRecipient({ text }) {
  return `${text.replace(/\W/g, '').toLowerCase()}@example.com`;
}

export async function mailReport(context) {
  const signature = await chooseRecord(context, 'signatures', ({ isRefused }) => !isRefused);
  await sendReport(context.workspace, signature, [buildRecipient(context)]);
}
