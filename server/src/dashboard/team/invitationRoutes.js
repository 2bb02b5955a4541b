import { LIMITS, MEMBER_ROLES, RuleError } from '@waydesk/domain';
import { sendInvitations } from '../../members/invitations.js';
import { enrolMember } from '../../members/membership.js';
import { runPageWrite } from '../common/deskWork.js';
import { readFields } from '../common/forms.js';
import { redirectWithNotice } from '../common/notices.js';
import { parseInviteeList } from './inviteeList.js';
import { getRosterMember } from './roster.js';

const TEAM_PATH = '/dashboard/team';
const MAX_INVITEE_COUNT = 50;
// Bounds the time for which parsing blocks the event loop.
const MAX_TEXT_LENGTH = 50_000;
const MAX_LISTED_PROBLEM_COUNT = 10;

export function addInvitationRoutes(router, context) {
  /** Mails `members`, and returns to the Team page with `successText` or with how many mails failed. */
  async function inviteAndRedirect(response, members, successText) {
    const { t, desk } = response.locals;
    const failures = await sendInvitations(context, desk, members);
    if (failures.length === 0) return redirectWithNotice(response, TEAM_PATH, successText);

    for (const { member, error } of failures) {
      context.logger.error({ err: error, userId: member.userId }, 'invitation mail failed');
    }
    const text = t('team.invite.mailFailed', { count: failures.length, name: failures[0].member.displayName });
    redirectWithNotice(response, TEAM_PATH, text, 'warning');
  }

  router.get('/invite', (request, response) => response.render('team/invite', { values: { role: 'technician' } }));

  router.post('/invite', async (request, response) => {
    const { t } = response.locals;
    const values = readFields(request.body, ['people', 'role']);
    if (values.people.length > MAX_TEXT_LENGTH) {
      throw new RuleError('payload_too_large', `people must be at most ${MAX_TEXT_LENGTH} characters`);
    }
    const { invitees, problems } = parseInviteeList(values.people);
    const errors = {
      people: describeListError(t, { invitees, problems }),
      role: !MEMBER_ROLES.includes(values.role) && t('team.member.roleRequired'),
    };
    if (errors.people || errors.role) return response.status(422).render('team/invite', { values, errors });

    const newMembers = await runPageWrite(context, response, (write) => enrolInvitees(write, invitees, values.role));
    const existingCount = invitees.length - newMembers.length;
    const sentences = [
      newMembers.length > 0 && t('team.invite.sent', { count: newMembers.length }),
      existingCount > 0 && t('team.invite.existing', { count: existingCount }),
    ];
    await inviteAndRedirect(response, newMembers, sentences.filter(Boolean).join(' '));
  });

  router.post('/:userId/resend', async (request, response) => {
    const { t } = response.locals;
    const member = await getRosterMember(context, response, request.params.userId);
    if (member.removedAt) {
      return redirectWithNotice(response, TEAM_PATH, t('team.invite.isRemoved', { name: member.displayName }), 'error');
    }
    await inviteAndRedirect(response, [member], t('team.invite.resent', { email: member.email }));
  });
}

/** @returns {Promise<object[]>} those who were not current members */
async function enrolInvitees(write, invitees, role) {
  const newMembers = [];
  for (const invitee of invitees) {
    const { member, isNew } = await enrolMember(write, { ...invitee, role });
    if (isNew) newMembers.push(member);
  }
  return newMembers;
}

/** @returns {string | string[] | undefined} */
function describeListError(t, { invitees, problems }) {
  if (problems.length > 0) {
    return problems
      .slice(0, MAX_LISTED_PROBLEM_COUNT)
      .map(({ text, problem }) => t(`team.invite.problem.${problem}`, { text, maxLength: LIMITS.displayName.max }));
  }
  if (invitees.length === 0) return t('team.invite.required');
  if (invitees.length > MAX_INVITEE_COUNT) return t('team.invite.tooMany', { maxCount: MAX_INVITEE_COUNT });
  return undefined;
}
