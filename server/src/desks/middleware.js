import { assertIsActiveMember, RuleError } from '@waydesk/domain';

/** An unknown desk and another team's desk get the same answer. */
export function getActiveMember(session, deskId) {
  const member = session.members.find((candidate) => candidate.deskId === deskId);
  if (!member) throw new RuleError('desk_not_found', `deskId ${deskId} names no desk of this account`);
  assertIsActiveMember({ member });
  return member;
}

/** The desk whose limits apply to a request that names none in its path. */
export function getDefaultDeskId({ linkedDeskId, members }) {
  return linkedDeskId ?? members[0]?.deskId;
}

/** Sets `response.locals.member` for every route under /desks/{deskId}. */
export function requireDeskMember(request, response, next) {
  const isVerifyRoute = request.params.deskId === 'verify' && request.path === '/';
  if (!isVerifyRoute) response.locals.member = getActiveMember(response.locals.session, request.params.deskId);
  next();
}
