import type { ReactNode } from 'react';
import { Icon, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

/** The number of members working on a day, for teams whose rows do not fit on one screen. */
export function Headcount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('shifts.week.headcount', { count })}
      gap={2}
      justify="center"
    >
      <Icon name="person-outline" size={12} color="quiet" />
      <Text variant="micro" weight="regular" color="quiet">
        {count}
      </Text>
    </Row>
  );
}
