import { type ReactNode, useState } from 'react';
import { Card, Divider, Fact, Row, SectionHeader, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useMay } from '@/store';
import { BonusRuleSheet } from './BonusRuleSheet';
import { useBonusRule } from './hooks';

export function BonusRuleSection(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const rule = useBonusRule();
  const canEdit = useMay('bonusRule.manage');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SectionHeader
        title={t('points.rule.title')}
        action={
          canEdit ? { label: t('common.edit'), onPress: () => setIsEditing(true) } : undefined
        }
      />
      <Card>
        <Row align="end">
          <Fact label={t('points.onTime')}>{format.signed(rule.pointsOnTime)}</Fact>
          <Fact label={t('points.late')}>{format.signed(-rule.pointsLatePenalty)}</Fact>
          <Fact label={t('points.rule.monthlyTarget')}>
            {rule.monthlyTarget > 0 ? format.number(rule.monthlyTarget) : t('points.rule.noTarget')}
          </Fact>
        </Row>
        <Divider />
        <Text variant="caption" color="quiet">
          {t('points.rule.explanation')}
        </Text>
      </Card>
      {isEditing && <BonusRuleSheet rule={rule} onClose={() => setIsEditing(false)} />}
    </>
  );
}
