import type { ReactNode } from 'react';
import { useServerCall } from '@/components/changes/useServerCall';
import { Banner, Button, IconBadge, type IconName, Row, Sheet, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface Props {
  title: string;
  consequences: { icon: IconName; text: string }[];
  /** Pinned above the button, so that it stays visible while the keyboard is open. */
  confirmationField?: ReactNode;
  confirmLabel: string;
  disabled?: boolean;
  onDelete: () => Promise<void>;
  onClose: () => void;
  /** Rendered above `consequences`. */
  children?: ReactNode;
}

/** Confirms an irreversible deletion on the server, and shows the error if `onDelete` fails. */
export function DeletionSheet({
  title,
  consequences,
  confirmationField,
  confirmLabel,
  disabled,
  onDelete,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { run, busy, error } = useServerCall();
  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      footer={
        <>
          {confirmationField}
          {error && <Banner tone="red" title={error} />}
          <Button
            variant="destructive"
            icon="trash"
            label={confirmLabel}
            disabled={disabled}
            busy={busy}
            onPress={() => run(onDelete)}
          />
        </>
      }
    >
      {children}
      {consequences.map(({ icon, text }) => (
        <Row key={text} gap={12}>
          <IconBadge icon={icon} tone="neutral" size="small" />
          <Text grow>{text}</Text>
        </Row>
      ))}
      <Row gap={12}>
        <IconBadge icon="warning" tone="red" size="small" />
        <Text weight="semibold" color="red" grow>
          {t('settings.irreversible')}
        </Text>
      </Row>
    </Sheet>
  );
}
