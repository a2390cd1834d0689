import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import type { IconName } from '../content/Icon';
import { IconBadge } from '../content/IconBadge';
import { Row, Stack } from '../content/layout';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { SheetSurface } from './SheetSurface';

interface Question {
  title: string;
  /** What will happen. */
  message?: string;
  /** Names the action, such as "Delete group". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  icon?: IconName;
}

type Confirm = (question: Question) => Promise<boolean>;
type Answer = (confirmed: boolean) => void;

const ConfirmContext = createContext<Confirm | null>(null);

/** `if (await confirm({…}))`. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a KitProvider');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [asked, setAsked] = useState<{ question: Question; answer: Answer } | null>(null);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((answer) => setAsked({ question, answer })),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <ConfirmDialog
          {...asked.question}
          onAnswer={(confirmed) => {
            setAsked(null);
            asked.answer(confirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
}

function ConfirmDialog(props: Question & { onAnswer: Answer }): ReactNode {
  const { title, message, confirmLabel, cancelLabel, danger, icon, onAnswer } = props;
  const { t } = useTranslation();
  return (
    <SheetSurface label={title} onClose={() => onAnswer(false)}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.dialog}>
        <Stack align="center" gap={8}>
          <IconBadge
            icon={icon ?? (danger ? 'warning' : 'help-circle')}
            tone={danger ? 'red' : 'blue'}
            size="large"
          />
        </Stack>
        <Stack gap={4}>
          <Text variant="heading" level={2} align="center">
            {title}
          </Text>
          {!!message && (
            <Text color="quiet" align="center">
              {message}
            </Text>
          )}
        </Stack>
        <Row wrap>
          <Button
            grow
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            grow
            variant={danger ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </Row>
      </ScrollView>
    </SheetSurface>
  );
}

const styles = StyleSheet.create({ dialog: { gap: 16, padding: 16 } });
