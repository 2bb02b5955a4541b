import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/WorkspaceContext';
import { buildAccountMember, listMembers, updateDisplayName } from '@repositories/memberRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export const MEMBERS_QUERY = { queryKey: ['members'], resources: ['members'], read: listMembers, isRetained: true };

/** By name, removed members included. */
export function useMembers() {
  return useWorkspaceQuery(MEMBERS_QUERY);
}

/** @returns {Map<string, object>} members by user id; empty while loading */
export function useMembersById() {
  const { data: members } = useMembers();
  return useMemo(() => new Map(members?.map((member) => [member.userId, member])), [members]);
}

/** Returns a function that gives the display name for a user id. */
export function useFormatMemberName() {
  const { t } = useTranslation();
  const membersById = useMembersById();
  return (userId) => membersById.get(userId)?.displayName ?? t('words.formerMember');
}

/** Returns the signed-in member itself, not a query. */
export function useCurrentMember() {
  const workspace = useWorkspace();
  const member = useMembersById().get(workspace.userId);
  return useMemo(() => member ?? buildAccountMember(workspace), [member, workspace]);
}

export function useMemberCommands() {
  return {
    updateDisplayName: useWorkspaceCommand(updateDisplayName),
  };
}
