import { type ActionFields, type ActionRef, applyAnswers, type StoredAction } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { Animated } from 'react-native';
import {
  Banner,
  Card,
  IconBadge,
  Row,
  Stack,
  Text,
  TextButton,
  useEntrance,
} from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useRows } from '@/store';
import { StatusPill } from '../StatusPill';
import { ActionControls } from './ActionControls';
import { ActionFacts } from './ActionFacts';
import { actionIcons } from './actionIcons';
import { getActionTarget } from './actionTarget';
import { useActionSummary } from './useActionSummary';
import { useTargetLink } from './useTargetLink';

interface Props {
  storedAction: StoredAction;
  actionRef: ActionRef;
}

export function ActionCard({ storedAction, actionRef }: Props): ReactNode {
  const { t } = useTranslation();
  const opacity = useEntrance();
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [12, 0] });
  const [answers, setAnswers] = useState<ActionFields>({});
  const action = applyAnswers(storedAction, answers);
  const target = useRows((rows) => getActionTarget(rows, action));
  const targetLink = useTargetLink(target);
  const summary = useActionSummary(action, target);
  // Names the target after a confirmed deletion has removed its row.
  const [initialSubject] = useState(summary.subject);

  const { type, status, allowed } = action;
  const subject = summary.subject ?? initialSubject;
  const typeLabel = t(`voice.types.${type}`);
  const { icon, tone } = actionIcons[type];

  return (
    <Animated.View
      role="group"
      aria-label={typeLabel}
      style={{ opacity, transform: [{ translateY }] }}
    >
      <Card>
        <Row gap={12}>
          {status === 'confirmed' ? (
            <IconBadge icon="checkmark-circle" tone="green" />
          ) : (
            <IconBadge icon={icon} tone={status === 'proposed' ? tone : 'neutral'} />
          )}
          <Stack gap={0} grow>
            {!!subject && (
              <Text variant="caption" color="quiet">
                {typeLabel}
              </Text>
            )}
            <Text variant="cardTitle" level={2} struck={status === 'cancelled'}>
              {subject ?? typeLabel}
            </Text>
          </Stack>
        </Row>

        <ActionFacts facts={summary.facts} />
        {!allowed && (
          <Banner
            tone="red"
            icon="lock-closed"
            title={t('voice.notAllowed.title')}
            message={t('voice.notAllowed.hint')}
          />
        )}
        {allowed && status !== 'proposed' && (
          <Row justify="between" wrap>
            <StatusPill status={status} />
            {status === 'confirmed' && targetLink && <TextButton {...targetLink} />}
          </Row>
        )}
        {status === 'proposed' && (
          <ActionControls
            action={action}
            actionRef={actionRef}
            target={target}
            onAnswer={(newAnswers) => setAnswers({ ...answers, ...newAnswers })}
          />
        )}
      </Card>
    </Animated.View>
  );
}
