import { Router } from 'express';
import { parseSettings } from '../../desk-settings/input.js';
import { getSettingValues, pickChangedValues, SettingsError, updateDeskSettings } from '../../desk-settings/rules.js';
import { getDeskSettings, hasDeskAmounts } from '../../desk-settings/sql.js';
import { runPageRead } from '../common/deskWork.js';
import { requireUuid } from '../common/forms.js';
import { redirectWithNotice } from '../common/notices.js';
import { readSubmission } from './form.js';
import { createSettingsFormatters } from './formatters.js';
import { readLogo, sendLogo } from './logo.js';
import { buildSettingsView } from './view.js';

export function createSettingsRoutes(context) {
  const { pool, queues } = context;
  const router = Router();
  router.param('key', requireUuid);

  function readDeskState(response) {
    const { desk } = response.locals;
    return runPageRead(context, response, async () => ({
      settings: await getDeskSettings(pool, desk.id),
      isCurrencyLocked: await hasDeskAmounts(pool, desk.id),
    }));
  }

  router.get('/', async (request, response) => {
    response.render('settings/settings', buildSettingsView(response.locals, await readDeskState(response)));
  });

  router.get('/logo/:key', (request, response) => sendLogo(context, request, response));

  router.post('/', async (request, response) => {
    const { member, t } = response.locals;
    const deskState = await readDeskState(response);
    const { texts, baseValues } = readSubmission(request.body);
    const { decimalSeparator } = createSettingsFormatters(response.locals, deskState.settings);
    const input = parseSettings(texts, { decimalSeparator, distanceUnit: deskState.settings.distanceUnit });
    const logo = await readLogo(context, request, response);
    const changes = pickChangedValues({ ...input.values, logoKey: logo.key }, baseValues);
    const problems = { ...input.problems, ...(logo.problem && { logoKey: logo.problem }) };

    if (Object.keys(problems).length > 0) {
      const form = { texts: { ...texts, logoKey: logo.key }, baseValues, problems };
      return response.status(422).render('settings/settings', buildSettingsView(response.locals, deskState, form));
    }

    try {
      const options = { baseValues, isRateCorrection: Boolean(texts.isRateCorrection) };
      await queues.writes.runWork(member.deskId, () =>
        updateDeskSettings(context, { deskId: member.deskId, member }, changes, options),
      );
      redirectWithNotice(response, '/dashboard/settings', t('settings.saved'));
    } catch (error) {
      if (!(error instanceof SettingsError)) throw error;
      // The form now builds on the stored values, so saving it again replaces them knowingly.
      const { settings } = error;
      const isCurrencyLocked = deskState.isCurrencyLocked || error.problems.currency === 'amountsExist';
      const form = {
        editedValues: { ...getSettingValues(settings), ...changes },
        texts: { isRateCorrection: texts.isRateCorrection },
        problems: error.problems,
      };
      const view = buildSettingsView(response.locals, { settings, isCurrencyLocked }, form);
      response.status(409).render('settings/settings', view);
    }
  });

  return router;
}
