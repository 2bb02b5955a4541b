import { Router } from 'express';
import { RuleError } from '@waydesk/domain';
import { selectDashboardDesk } from '../../auth/dashboardSessions.js';
import { deleteDashboardSession } from '../../auth/dashboardSessionSql.js';
import { redirectToReturnPath } from '../common/access.js';
import { clearCookie } from '../common/cookies.js';
import { readFields } from '../common/forms.js';
import { redirectWithNotice } from '../common/notices.js';

/** What a signed-in user can do without a desk. */
export function createAccountRoutes({ pool }) {
  const router = Router();

  router.get('/desk', (request, response) => {
    const { managedDesks, user } = response.locals.session;
    if (managedDesks.length === 0) throw new RuleError('manager_required', `user ${user.id} manages no desk`);
    response.render('account/desk');
  });

  router.post('/desk', async (request, response) => {
    await selectDashboardDesk(pool, response.locals.session, readFields(request.body, ['deskId']).deskId);
    redirectToReturnPath(request, response);
  });

  router.post('/sign-out', async (request, response) => {
    await deleteDashboardSession(pool, response.locals.session.id);
    clearCookie(response, 'session');
    redirectWithNotice(response, '/dashboard/sign-in', response.locals.t('account.signedOut'));
  });

  return router;
}
