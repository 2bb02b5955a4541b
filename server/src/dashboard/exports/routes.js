import express from 'express';
import { getLocalDay } from '@waydesk/domain';
import { getDeskSettings } from '../../desk-settings/sql.js';
import { createDeskFormatters, DEFAULT_TIME_ZONE } from '../../work-log/exportFormat.js';
import { ExportTooLargeError, exportWorkLog } from '../../work-log/rules.js';
import { listMemberNames, listServedCustomerNames } from '../../work-log/sql.js';
import { runPageRead } from '../common/deskWork.js';
import { buildWorkLogChoices, readWorkLogForm } from './workLogForm.js';
import { formatWorkLogSummary } from './workLogSummary.js';

export function createExportRoutes(context) {
  const router = express.Router();

  // Both buttons of the form lead here, so that a download which has errors or no rows shows the page instead.
  router.get('/', async (request, response) => {
    const { desk, language, t } = response.locals;
    const { deskSettings, ...choices } = await runPageRead(context, response, () => readChoices(context, desk.id));
    const { values, errors, filter } = readWorkLogForm(request.query, choices, t);
    const page = { values, errors, timeZone: deskSettings.timeZone, ...buildWorkLogChoices(values, choices, t) };
    if (!filter) return response.status(422).render('exports/exports', page);

    try {
      const workLog = await exportWorkLog(context, deskSettings, { filter, hasFile: request.query.format === 'csv' });
      if (workLog.file) return response.attachment(workLog.file.name).send(workLog.file.bytes);
      const summary = formatWorkLogSummary(workLog, createDeskFormatters(deskSettings, language), t);
      response.render('exports/exports', { ...page, summary });
    } catch (error) {
      if (!(error instanceof ExportTooLargeError)) throw error;
      context.logger.warn({ err: error, deskId: desk.id }, 'work log export refused');
      response.status(422).render('exports/exports', { ...page, errors: { lastDay: t('exports.errors.tooLarge') } });
    }
  });

  return router;
}

async function readChoices({ pool, clock }, deskId) {
  const deskSettings = await getDeskSettings(pool, deskId);
  return {
    deskSettings,
    today: getLocalDay(clock.now(), deskSettings.timeZone ?? DEFAULT_TIME_ZONE),
    members: await listMemberNames(pool, deskId),
    customers: await listServedCustomerNames(pool, deskId),
  };
}
