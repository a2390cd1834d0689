import type { ReactNode } from 'react';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import {
  Card,
  GradientCard,
  Icon,
  type Press,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useMe } from '@/store';
import { useBonusRule, useCurrentMonth, useMonthPoints } from './hooks';

interface Props {
  memberId: string;
  month: string;
  statementLink?: Press;
}

/** A member's total for `month` and its progress to the target. The user's own is a gradient card. */
export function PointsCard({ memberId, month, statementLink }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useMemberNames();
  const points = useMonthPoints(memberId, month);
  const target = useBonusRule().monthlyTarget;
  const isOwn = useMe().id === memberId;
  const isCurrentMonth = useCurrentMonth() === month;
  const Container = isOwn ? GradientCard : Card;
  const secondaryColor = isOwn ? 'onFill' : 'quiet';

  function describeProgress(): string {
    if (target === 0 || !isCurrentMonth) return format.month(month);
    if (points >= target) return t('points.targetReached');
    return t('points.remaining', {
      count: target - points,
      points: format.number(target - points),
    });
  }

  return (
    <Container {...statementLink}>
      <Row>
        <Stack gap={0} grow>
          <Text variant="label" color={secondaryColor}>
            {isOwn ? t('points.ownPoints') : names.full(memberId)}
          </Text>
          <Row align="baseline" wrap>
            <Text variant="display" color={isOwn ? 'onFill' : 'text'}>
              {format.number(points)}
            </Text>
            {target > 0 && (
              <Text color={secondaryColor}>
                {t('points.ofTarget', { target: format.number(target) })}
              </Text>
            )}
          </Row>
        </Stack>
        {isOwn ? (
          <Icon name="trophy" size={40} color="onFill" />
        ) : (
          <MemberAvatar memberId={memberId} size="large" />
        )}
      </Row>
      {target > 0 && (
        <ProgressBar
          variant={isOwn ? 'onFill' : 'gradient'}
          value={points / target}
          label={t('points.rule.monthlyTarget')}
        />
      )}
      <Row gap={4}>
        <Text variant="caption" weight="medium" color={secondaryColor} grow>
          {describeProgress()}
        </Text>
        {statementLink && (
          <>
            <Text variant="caption" weight="semibold" color={secondaryColor}>
              {t('points.statement.title')}
            </Text>
            <Icon name="chevron-forward" size={14} color={secondaryColor} />
          </>
        )}
      </Row>
    </Container>
  );
}
