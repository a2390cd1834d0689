import { editRow } from '@crewlark/core';
import { useEffect } from 'react';
import { useClient, useMe, usePreferences, useReplica, useWorkspace } from '@/store';

/**
 * Copies the open workspace's name and the member's name and role to the stored session, and the
 * device's language preference to the member row, which sets the language of their mail.
 */
export function MembershipSync(): null {
  const client = useClient();
  const replica = useReplica();
  const { id: memberId, displayName, role } = useMe();
  const { id: workspaceId, name: workspaceName } = useWorkspace();
  const { language } = usePreferences();

  useEffect(() => {
    client.updateMembership({ workspaceId, workspaceName, memberId, displayName, role });
  }, [client, workspaceId, workspaceName, memberId, displayName, role]);

  // The row's language is no dependency: two devices would overwrite each other endlessly.
  useEffect(() => {
    if (language && language !== replica.rows.get('member', memberId)?.language) {
      replica.editor.commit([editRow('member', memberId, { language })]);
    }
  }, [replica, memberId, language]);

  return null;
}
