import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row, Screen } from '@/components/ui';
import { useFormat } from '@/i18n';
import { MonthPicker } from './MonthPicker';

// Estimates in px: the header's margins, back button and chip padding, and one character's width.
const HEADER_FIXED_WIDTH = 148;
const TITLE_CHARACTER_WIDTH = 11;
const CHIP_CHARACTER_WIDTH = 9;

interface Props extends Pick<
  ComponentProps<typeof Screen>,
  'title' | 'body' | 'footer' | 'children'
> {
  picker: ComponentProps<typeof MonthPicker>;
}

/** A `Screen` with a month picker beside its title, or below the title if both do not fit. */
export function MonthScreen({ picker, ...screenProps }: Props): ReactNode {
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const textWidth =
    screenProps.title.length * TITLE_CHARACTER_WIDTH +
    format.month(picker.value).length * CHIP_CHARACTER_WIDTH;
  const fitsInHeader = HEADER_FIXED_WIDTH + textWidth * fontScale <= width;
  const monthPicker = <MonthPicker {...picker} />;
  return (
    <Screen
      {...screenProps}
      actions={fitsInHeader && monthPicker}
      toolbar={!fitsInHeader && <Row>{monthPicker}</Row>}
    />
  );
}
