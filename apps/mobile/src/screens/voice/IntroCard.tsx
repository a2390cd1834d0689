import type { ReactNode } from 'react';
import { useMemberNames } from '@/components/people/members';
import { GradientCard, Row, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useMe } from '@/store';
import { Waveform } from './recording/Waveform';

const decorativeLevels = [0.2, 0.45, 0.8, 0.55, 1, 0.7, 0.35, 0.55, 0.2];

export function IntroCard(): ReactNode {
  const { t } = useTranslation();
  const name = useMemberNames().short(useMe().id);
  return (
    <GradientCard>
      <Row gap={16}>
        <Stack gap={2} grow>
          <Text variant="heading" color="onFill">
            {t('voice.intro.title', { name })}
          </Text>
          <Text color="onFill">{t('voice.intro.hint')}</Text>
        </Stack>
        <Waveform levels={decorativeLevels} height={52} />
      </Row>
    </GradientCard>
  );
}
