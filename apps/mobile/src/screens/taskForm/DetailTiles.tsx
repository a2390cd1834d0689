import { radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field, Icon, makeStyles, Tappable, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type DetailName, details } from './detailList';

interface Props {
  names: readonly DetailName[];
  onSelect: (name: DetailName) => void;
}

export function DetailTiles({ names, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field label={t('taskForm.more')}>
      <View role="group" aria-label={t('taskForm.more')} style={styles.grid}>
        {names.map((name) => (
          <View key={name} style={styles.cell}>
            <Tappable onPress={() => onSelect(name)} style={styles.tile}>
              <Icon name={details[name].icon} color="blue" />
              <Text variant="caption" weight="medium" align="center">
                {t(details[name].label)}
              </Text>
            </Tappable>
          </View>
        ))}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  cell: { width: '33.33%', padding: 4 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldOutline,
  },
}));
