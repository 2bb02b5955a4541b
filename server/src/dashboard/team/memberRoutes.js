import { createValidationError, LIMITS, MEMBER_ROLES, normalizeTypedText } from '@waydesk/domain';
import { deleteMemberDashboardSessions } from '../../auth/dashboardSessionSql.js';
import { getDeskSettings } from '../../desk-settings/sql.js';
import {
  changeMemberRole,
  endMembership,
  LastManagerError,
  renameMember,
  restoreMember,
} from '../../members/membership.js';
import { MEMBERS } from '../../members/sql.js';
import { signOutPhone } from '../../phones/rules.js';
import { getRow } from '../../sync/records.js';
import { runPageRead, runPageWrite } from '../common/deskWork.js';
import { readFields } from '../common/forms.js';
import { redirectWithNotice } from '../common/notices.js';
import { getRosterMember } from './roster.js';
import { listHeldWork } from './sql.js';

export function addMemberRoutes(router, context) {
  /** The templates call the member `person`, because `member` is the signed-in manager. */
  async function renderMemberPage(request, response, template, { values, errors } = {}) {
    const person = await getRosterMember(context, response, request.params.userId);
    const [heldWork, { timeZone }] = await runPageRead(context, response, async () => [
      await listHeldWork(context.pool, person, context.clock.now()),
      await getDeskSettings(context.pool, person.deskId),
    ]);
    response.render(template, {
      person,
      heldWork,
      values: { displayName: person.displayName, role: person.role, ...values },
      errors,
      nowMs: context.clock.now(),
      dateTimeFormat: createDateTimeFormat(response.locals.language, timeZone),
    });
  }

  /** Stores `changeMember(write, member)`, and goes to `successPath` with the text of `successKey`. */
  async function saveAndRedirect(
    request,
    response,
    changeMember,
    { successKey, successPath = getMemberPath(request) },
  ) {
    const { t } = response.locals;
    try {
      const { displayName, role } = await runPageWrite(context, response, async (write) =>
        changeMember(write, (await getRow(write, MEMBERS, request.params.userId)).record),
      );
      redirectWithNotice(response, successPath, t(successKey, { name: displayName, context: role }));
    } catch (error) {
      if (!(error instanceof LastManagerError)) throw error;
      redirectWithNotice(response, getMemberPath(request), t('team.member.lastManagerRefusal'), 'error');
    }
  }

  router.get('/:userId', (request, response) => renderMemberPage(request, response, 'team/member'));

  router.post('/:userId/name', (request, response) => {
    const values = readFields(request.body, ['displayName']);
    const displayName = normalizeTypedText(values.displayName);
    const { min, max } = LIMITS.displayName;
    if (displayName.length < min || displayName.length > max) {
      const errors = { displayName: response.locals.t('team.member.nameInvalid', { maxLength: max }) };
      return renderMemberPage(request, response.status(422), 'team/member', { values, errors });
    }
    return saveAndRedirect(request, response, (write, member) => renameMember(write, member, displayName), {
      successKey: 'team.member.renamed',
    });
  });

  router.post('/:userId/role', (request, response) => {
    const { role } = readFields(request.body, ['role']);
    if (!MEMBER_ROLES.includes(role)) throw createValidationError('role', `must be one of ${MEMBER_ROLES.join(', ')}`);
    return saveAndRedirect(request, response, (write, member) => changeMemberRole(write, member, role), {
      successKey: 'team.member.roleChanged',
    });
  });

  router.get('/:userId/remove', (request, response) => renderMemberPage(request, response, 'team/remove'));

  router.post('/:userId/remove', (request, response) =>
    saveAndRedirect(request, response, endMembership, {
      successKey: 'team.remove.done',
      successPath: '/dashboard/team',
    }),
  );

  router.post('/:userId/restore', (request, response) =>
    saveAndRedirect(request, response, restoreMember, { successKey: 'team.member.restored' }),
  );

  router.post('/:userId/phones/:phoneId/sign-out', async (request, response) => {
    const { t, session } = response.locals;
    const member = await getRosterMember(context, response, request.params.userId);
    if (!(await signOutPhone(context, member, request.params.phoneId))) {
      return redirectWithNotice(response, getMemberPath(request), t('team.phones.alreadySignedOut'), 'warning');
    }
    // The app links to the dashboard, so a lost phone's browser may be signed in too.
    await deleteMemberDashboardSessions(context.pool, member, session.id);
    redirectWithNotice(response, getMemberPath(request), t('team.phones.signedOut'));
  });
}

function getMemberPath(request) {
  return `/dashboard/team/${request.params.userId}`;
}

/** A desk that has no time zone yet gets UTC, and the times say so. */
function createDateTimeFormat(language, timeZone) {
  const fields = { weekday: 'short', day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' };
  return new Intl.DateTimeFormat(language, {
    ...fields,
    ...(timeZone ? { timeZone } : { timeZone: 'UTC', timeZoneName: 'short' }),
  });
}
