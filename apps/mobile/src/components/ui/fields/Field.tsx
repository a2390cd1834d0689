import { brand, measures, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { Icon } from '../content/Icon';
import { Row, Stack } from '../content/layout';
import { Text } from '../content/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { fonts } from '../theme/fonts';
import { makeStyles } from '../theme/theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

/** A label above any control, and its hint or error below. `note` stands across from the label. */
export function Field({
  label,
  note,
  hint,
  error,
  grow,
  children,
}: FieldProps & { note?: ReactNode; children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Stack gap={4} grow={grow}>
      <Row justify="between">
        <Text variant="label">{label}</Text>
        {note}
      </Row>
      {children}
      {error ? (
        <Row gap={4} role="alert">
          <Icon name="alert-circle" size={14} color="red" />
          <Text variant="caption" color="red">
            {error}
          </Text>
        </Row>
      ) : (
        !!hint && (
          <Text variant="caption" color="quiet">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

/** The box and the text of everything that takes input. */
export const useFieldStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: measures.control,
    paddingHorizontal: 12,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: brand.blue, boxShadow: `0 0 0 1px ${brand.blue}` },
  invalid: { borderColor: colors.tones.red.ink },
  // Below 16 px, Safari on phones zooms in on a focused field.
  text: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
}));
