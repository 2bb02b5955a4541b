import { postCommentDraft, readCommentDraft } from '@repositories/comments/commentDraftRepository';
import { pickDraftPhotos } from '@repositories/comments/draftPhotoRepository';
import * as costs from '@repositories/costRepository';
import * as timeEntries from '@repositories/timeEntryRepository';
import { chooseEntryParent, chooseRecord, chooseRecordToDelete } from '../recordChoice';

export async function postComment(context) {
  const { workspace, random, text } = context;
  const draft = await readCommentDraft(workspace, await chooseEntryParent(context));
  const photoSource = random.drawItem([null, 'camera', 'gallery']);
  if (photoSource) await pickDraftPhotos(workspace, draft, photoSource);
  await postCommentDraft(workspace, draft, { body: text, internal: random.drawChance(0.5) });
}

export async function addTimeEntry(context) {
  const { workspace, random, text } = context;
  const values = { start: workspace.getCurrentTime(), minutes: random.drawInteger(1, 240), billable: true, note: text };
  await timeEntries.createTimeEntry(workspace, await chooseEntryParent(context), values);
}

export async function editTimeEntry(context) {
  const { random, text } = context;
  const minutes = random.drawInteger(1, 240);
  const values = random.drawItem([{ note: text }, { minutes }, { minutes, breakMinutes: random.drawInteger(0, 60) }]);
  await timeEntries.updateTimeEntry(context.workspace, await chooseRecord(context, 'time-entries'), values);
}

export async function deleteTimeEntry(context) {
  await timeEntries.deleteTimeEntry(context.workspace, await chooseRecordToDelete(context, 'time-entries'));
}

export async function addCost(context) {
  await costs.createCost(context.workspace, await chooseEntryParent(context), buildCostValues(context));
}

export async function editCost(context) {
  await costs.updateCost(context.workspace, await chooseRecord(context, 'costs'), buildCostValues(context));
}

export async function deleteCost(context) {
  await costs.deleteCost(context.workspace, await chooseRecordToDelete(context, 'costs'));
}

function buildCostValues({ random, text }) {
  return {
    description: text,
    quantity: String(random.drawInteger(1, 9)),
    unitPrice: `${random.drawInteger(0, 99)}.25`,
  };
}
