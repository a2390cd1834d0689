import { measures, radii, shadows } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/Text';
import { makeStyles } from '../theme/theme';
import type { Choice, OptionValue } from './option';
import { Tappable } from './Tappable';

/** Two to four views of one thing, such as Mine, Group and All. */
export function Segmented<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: Choice<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const active = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="tab"
            active={active}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, active && styles.activeFace]}>
              <Text
                variant="label"
                weight={active ? 'semibold' : 'medium'}
                color={active ? 'text' : 'neutral'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.soft },
  segment: { flex: 1, minHeight: measures.target, padding: 4, borderRadius: radii.control },
  face: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.small },
  activeFace: { backgroundColor: colors.raised, boxShadow: shadows.raised },
}));
