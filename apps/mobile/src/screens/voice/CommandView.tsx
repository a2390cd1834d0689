import { buildCancelSteps, type VoiceCommand } from '@crewlark/core';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { Banner } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { ActionCard } from './actions/ActionCard';
import { Transcript } from './Transcript';

interface Props {
  command: VoiceCommand;
  /** Shown if the command has no actions. */
  examples: ReactNode;
  onCorrect: (transcript: string) => void;
}

export function CommandView({ command, examples, onCorrect }: Props): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const { id, transcript, actions } = command;
  // A corrected transcript would propose the confirmed actions a second time.
  const isCorrectable = actions.every(({ status }) => status !== 'confirmed');

  const announcement =
    actions.length > 0
      ? t('voice.actionCount', { count: actions.length })
      : t('voice.notUnderstood.title');
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  function replaceCommand(correction: string): void {
    commit(buildCancelSteps(command));
    onCorrect(correction);
  }

  return (
    <>
      <Transcript text={transcript} onCorrect={isCorrectable ? replaceCommand : undefined} />
      {actions.map((action, index) => (
        <ActionCard key={index} storedAction={action} actionRef={{ commandId: id, index }} />
      ))}
      {actions.length === 0 && (
        <>
          <Banner
            tone="amber"
            icon="help-circle"
            title={t('voice.notUnderstood.title')}
            message={t('voice.notUnderstood.hint')}
          />
          {examples}
        </>
      )}
    </>
  );
}
