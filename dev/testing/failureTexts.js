import { createChangeFormatters } from '@formatters/changeFormatters';
import { createFormatters } from '@formatters/createFormatters';
import { createFieldFormatters } from '@formatters/fieldFormatters';
import { createRefusalFormatters } from '@formatters/refusalFormatters';
import { createI18n } from '@i18n/createI18n';
import { listFailedChanges } from '@repositories/recovery/failedChanges';
import { readFailureDetails } from '@repositories/recovery/failureDetails';

/** @returns {Promise<{ title: string, message: string, content: string, times: ?object }>} the first refusal's card */
export async function readFailureCard({ workspace }, language = 'en') {
  const t = createI18n(language).getFixedT(language, 'sync');
  const formatters = createFormatters({ t, locale: language, distanceUnit: 'km', clock: workspace.services.clock });
  const options = { t, formatters, currency: workspace.desk.currency };
  const changeFormatters = createChangeFormatters(options);
  const fieldFormatters = createFieldFormatters(options);
  const refusalFormatters = createRefusalFormatters({
    ...options,
    changeFormatters,
    fieldFormatters,
    userId: workspace.userId,
  });

  const [change] = listFailedChanges(workspace.queue.listOperations());
  const failure = await readFailureDetails(workspace, change.operation.id);
  return {
    title: changeFormatters.formatChangeTitle(change.leadOperation, failure.subjects.get(change.leadOperation.id)),
    message: refusalFormatters.formatRefusal(change, failure),
    content: refusalFormatters.formatRefusedContent(change.operation, failure.referencedRecords),
    times: failure.times,
  };
}
