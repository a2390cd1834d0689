import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useNotices } from './useNotices';

export function Bell(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('nav.titles.Notices')}
      count={useNotices().filter(({ read }) => !read).length}
      {...useNav().link('Notices')}
    />
  );
}
