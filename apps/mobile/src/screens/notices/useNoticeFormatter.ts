import { formatNotice, type Notice, type NoticeText } from '@crewlark/core';
import { useCallback } from 'react';
import { useMemberNames } from '@/components/people/members';
import { useFormat } from '@/i18n';

export function useNoticeFormatter(): (notice: Notice) => NoticeText {
  const format = useFormat();
  const names = useMemberNames();
  return useCallback(
    (notice) => formatNotice(notice, notice.actorId && names.short(notice.actorId), format),
    [format, names],
  );
}
