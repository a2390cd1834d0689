import { measures, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, Row, Tappable, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface Stepping {
  onStep: (weeks: number) => void;
}

export function WeekArrow({
  weeks,
  onStep,
  plain,
}: Stepping & { weeks: -1 | 1; plain?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={weeks < 0 ? 'chevron-back' : 'chevron-forward'}
      label={t(weeks < 0 ? 'shifts.week.previous' : 'shifts.week.next')}
      variant={plain ? 'plain' : 'outlined'}
      onPress={() => onStep(weeks)}
    />
  );
}

interface Props extends Stepping {
  title: string;
  note: string | undefined;
  /** Given while another week is shown. */
  onThisWeek: (() => void) | undefined;
}

export function WeekSwitcher({ title, note, onStep, onThisWeek }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={4}>
      <WeekArrow weeks={-1} onStep={onStep} />
      <Tappable
        label={[title, note, t('shifts.week.backToCurrent')].filter(Boolean).join('. ')}
        onPress={onThisWeek}
        style={styles.middle}
      >
        <Text variant="section" align="center">
          {title}
        </Text>
        <Row gap={4} justify="center">
          <Text variant="caption" color="quiet" lines={1}>
            {note}
            {!!note && onThisWeek && ' ·'}
          </Text>
          {onThisWeek && (
            <>
              <Icon name="arrow-undo" size={12} color="blue" />
              <Text variant="caption" weight="medium" color="blue" lines={1}>
                {t('common.today')}
              </Text>
            </>
          )}
        </Row>
      </Tappable>
      <WeekArrow weeks={1} onStep={onStep} />
    </Row>
  );
}

const styles = StyleSheet.create({
  middle: {
    flex: 1,
    minHeight: measures.target,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
