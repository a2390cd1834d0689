import { brand } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { Row } from '../content/layout';
import { ListRow, type RowContent } from '../content/ListRow';
import { useColors } from '../theme/theme';

interface Props extends RowContent {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const browserLook = Platform.OS === 'web' && {
  activeThumbColor: brand.onFill,
  style: { height: 24 },
};

export function SwitchRow({ value, onChange, disabled, ...content }: Props): ReactNode {
  const colors = useColors();
  return (
    <Row gap={12}>
      {/* Only widens the target: keyboards and screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <ListRow {...content} />
      </Pressable>
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={content.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor={brand.onFill}
        trackColor={{ true: brand.fill, false: colors.fieldOutline }}
        {...browserLook}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
