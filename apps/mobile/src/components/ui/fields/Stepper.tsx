import { digitsOf } from '@crewlark/core';
import { measures, radii } from '@crewlark/theme';
import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';
import { useTranslation } from '@/i18n';
import { Row } from '../content/layout';
import { ListRow, type RowContent } from '../content/ListRow';
import { IconButton } from '../controls/IconButton';
import { fonts } from '../theme/fonts';
import { makeStyles } from '../theme/theme';

interface Props extends RowContent {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  step?: number;
}

/** A row with a whole number of zero or more, which can be stepped or typed. */
export function Stepper({ value, onChange, min = 0, max, step = 1, ...content }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // What is being typed may pass through empty or too small on its way to a good number.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const label = content.title;

  function change(next: number): void {
    setUnfinished(null);
    onChange(Math.min(Math.max(next, min), max));
  }

  function type(text: string): void {
    const digits = digitsOf(text);
    change(Number(digits));
    if (digits === '' || Number(digits) < min) setUnfinished(digits);
  }

  return (
    <ListRow
      {...content}
      trailing={
        <Row gap={0} style={styles.stepper}>
          <IconButton
            icon="remove"
            variant="plain"
            label={t('forms.decrease', { label })}
            disabled={value <= min}
            onPress={() => change(value - step)}
          />
          <TextInput
            aria-label={label}
            inputMode="numeric"
            // The iOS number pad has no return key; this adds a Done button above it.
            enterKeyHint="done"
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            value={unfinished ?? String(value)}
            onChangeText={type}
            onBlur={() => setUnfinished(null)}
            style={[styles.figure, max > 9999 && styles.longFigure]}
          />
          <IconButton
            icon="add"
            variant="plain"
            label={t('forms.increase', { label })}
            disabled={value >= max}
            onPress={() => change(value + step)}
          />
        </Row>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  stepper: { borderRadius: radii.round, backgroundColor: colors.soft },
  figure: {
    width: measures.target,
    height: measures.target,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.semibold,
    fontSize: 16,
    color: colors.text,
  },
  longFigure: { width: 60 },
}));
