import type { RotaCell, ShiftStatus } from '@crewlark/core';
import { measures, radii } from '@crewlark/theme';
import { memo, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { statusLook } from '@/components/shifts/statusLook';
import {
  fonts,
  Icon,
  makeStyles,
  type Press,
  Tappable,
  Text,
  useInks,
  useTints,
} from '@/components/ui';
import type { Density } from './density';

interface Face {
  start: string;
  end: string;
  overnight: boolean;
  status: ShiftStatus;
  statusWord: string;
  density: Density;
}

type Pressing = Partial<Press> & { label: string };

export function ShiftCell({ label, href, onPress, ...face }: Face & Pressing): ReactNode {
  const styles = useStyles();
  const tint = useTints()[statusLook[face.status].tone];
  return (
    <Tappable label={label} href={href} onPress={onPress} style={[styles.cell, styles.full, tint]}>
      <ShiftFace {...face} />
    </Tappable>
  );
}

/** Seven columns on a phone leave room for "10:30p", and not for "10:30pm". */
const abbreviateTime = (time: string): string => time.replace(/(:\d\d[ap])m$/, '$1');

const ShiftFace = memo(function ShiftFace(face: Face): ReactNode {
  const { start, end, overnight, status, statusWord, density } = face;
  const styles = useStyles();
  const { tone, icon } = statusLook[status];
  const ink = useInks()[tone];
  if (density === 'roomy') {
    return (
      <>
        <Text variant="caption" weight="semibold" color={tone} align="center">
          {`${start} – ${end}`}
          {overnight && <NativeText style={styles.tight}>{'\u00a0+1'}</NativeText>}
        </Text>
        <Text variant="caption" color={tone} align="center">
          {statusWord}
        </Text>
      </>
    );
  }
  const timeStyle = [styles.times, styles[density], ink];
  return (
    <>
      <NativeText allowFontScaling={false} style={timeStyle}>
        {`${abbreviateTime(start)}\n`}
        <NativeText style={styles.endTime}>{abbreviateTime(end)}</NativeText>
      </NativeText>
      {(icon || overnight) && (
        <View style={styles.marks}>
          {overnight && (
            <NativeText allowFontScaling={false} style={timeStyle}>
              +1
            </NativeText>
          )}
          {icon && <Icon name={icon} size={12} color={tone} />}
        </View>
      )}
    </>
  );
});

interface EmptyProps extends Pressing, Pick<RotaCell, 'dayOff'> {
  word: string | undefined;
  /** Otherwise it is a strip under a shift that is planned over a day off. */
  alone: boolean;
}

export function EmptyCell({ dayOff, word, alone, ...press }: EmptyProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...press} style={[styles.cell, alone && styles.full, styles[dayOff ?? 'free']]}>
      {dayOff && (
        <Text variant="micro" color={dayOff === 'approved' ? 'neutral' : 'amber'} align="center">
          {word}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  full: { flexGrow: 1, minHeight: measures.control, paddingVertical: 3 },
  free: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  requested: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.fieldOutline },
  approved: { backgroundColor: colors.soft },
  times: { fontFamily: fonts.semibold, lineHeight: 15, textAlign: 'center' },
  endTime: { fontFamily: fonts.regular },
  compact: { fontSize: 12 },
  tight: { fontSize: 11, letterSpacing: -0.2 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
