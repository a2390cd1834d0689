import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useMay, useMe } from '@/store';
import { AwardButton } from './AwardButton';
import { BonusRuleSection } from './BonusRuleSection';
import { useMonthSelection } from './hooks';
import { Leaderboard } from './Leaderboard';
import { MonthScreen } from './MonthScreen';
import { PointsCard } from './PointsCard';

export function BonusesScreen({ params, setParams }: ScreenProps<'Bonuses'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const me = useMe();
  const canAward = useMay('points.award');
  const { months, month } = useMonthSelection(params.month);
  const showCurrentMonth = (): void => setParams({ month: undefined });
  return (
    <MonthScreen
      title={t('points.title')}
      picker={{ months, value: month, onChange: (value) => setParams({ month: value }) }}
      footer={canAward && <AwardButton onSaved={showCurrentMonth} />}
    >
      <PointsCard memberId={me.id} month={month} statementLink={nav.link('Statement', { month })} />
      <Leaderboard month={month} />
      <BonusRuleSection />
    </MonthScreen>
  );
}
