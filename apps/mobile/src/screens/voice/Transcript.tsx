import { limits } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { Button, IconButton, Row, Stack, Text, TextField } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface Props {
  text: string;
  /** Undefined makes the transcript read-only. */
  onCorrect: ((transcript: string) => void) | undefined;
}

export function Transcript({ text, onCorrect }: Props): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string>();

  if (draft === undefined || !onCorrect) {
    return (
      <Row>
        <Text grow selectable variant="heading" weight="medium" lines={8}>
          {t('voice.quoted', { text })}
        </Text>
        {onCorrect && (
          <IconButton
            icon="pencil"
            variant="plain"
            label={t('voice.transcript.correct')}
            onPress={() => setDraft(text)}
          />
        )}
      </Row>
    );
  }

  const correction = draft.trim();
  return (
    <Stack gap={8}>
      <TextField
        multiline
        autoFocus
        label={t('voice.transcript.label')}
        limit={limits.transcript}
        value={draft}
        onChangeText={setDraft}
      />
      <Row justify="end">
        <Button
          size="small"
          variant="secondary"
          label={t('voice.transcript.keep')}
          onPress={() => setDraft(undefined)}
        />
        <Button
          size="small"
          label={t('voice.transcript.submit')}
          disabled={correction === '' || correction === text}
          onPress={() => {
            setDraft(undefined);
            onCorrect(correction);
          }}
        />
      </Row>
    </Stack>
  );
}
