import { Router } from 'express';
import { runPageRead } from '../common/deskWork.js';
import { requireUuid } from '../common/forms.js';
import { addInvitationRoutes } from './invitationRoutes.js';
import { addMemberRoutes } from './memberRoutes.js';
import { listRoster } from './roster.js';

export function createTeamRoutes(context) {
  const router = Router();
  router.param('userId', requireUuid);
  router.param('phoneId', requireUuid);

  router.get('/', async (request, response) => {
    const roster = await runPageRead(context, response, () => listRoster(context, response.locals.desk.id));
    response.render('team/team', {
      joinedMembers: roster.filter(({ removedAt, isInvited }) => !removedAt && !isInvited),
      invitedMembers: roster.filter(({ removedAt, isInvited }) => !removedAt && isInvited),
      removedMembers: roster.filter(({ removedAt }) => removedAt),
      nowMs: context.clock.now(),
    });
  });

  addInvitationRoutes(router, context);
  addMemberRoutes(router, context);
  return router;
}
