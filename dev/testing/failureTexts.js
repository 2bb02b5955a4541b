import { createFormatters } from '@formatters/display/createFormatters';
import { createSyncFormatters } from '@formatters/display/syncFormatters';
import { createI18n } from '@i18n/createI18n';
import { listFailedChanges } from '@repositories/recovery/failedChanges';
import { readFailureDetails } from '@repositories/recovery/failureDetails';

/** @returns {Promise<{ title: string, message: string, content: string, times: ?object }>} the first refusal's card */
export async function readFailureCard({ workspace }, language = 'en') {
  const t = createI18n(language).getFixedT(language, 'sync');
  const formatters = createFormatters({ t, locale: language, distanceUnit: 'km', clock: workspace.services.clock });
  const { desk, userId } = workspace;
  const syncFormatters = createSyncFormatters({ t, formatters, currency: desk.currency, userId });

  const [change] = listFailedChanges(workspace.queue.listOperations());
  const failure = await readFailureDetails(workspace, change.operation.id);
  return {
    title: syncFormatters.formatChangeTitle(change.leadOperation, failure.subjects.get(change.leadOperation.id)),
    message: syncFormatters.formatRefusal(change, failure),
    content: syncFormatters.formatRefusedContent(change.operation, failure.referencedRecords),
    times: failure.times,
  };
}
