import { readCommentDraft } from '@repositories/comments/commentDraftRepository';
import { openTestPhone } from './openTestPhone';
import { buildTicket } from './recordFactories';

/** Opens a test phone with a ticket and an empty comment draft for it. It takes the options of `openTestPhone`. */
export async function openDraftPhone({ ticketStatus = 'open', ...options } = {}) {
  const ticket = buildTicket({ status: ticketStatus });
  const phone = await openTestPhone({ records: { tickets: [ticket] }, ...options });
  const parent = { ticketId: ticket.id, visitId: null };
  return { phone, workspace: phone.workspace, parent, draft: await readCommentDraft(phone.workspace, parent) };
}

export function listOutboxFileNames(workspace) {
  return workspace.services.fileStorage.listFileNames(workspace.outboxDirectory);
}
