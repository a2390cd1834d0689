import { brand, radii } from '@crewlark/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { makeStyles } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface Props {
  memberId: string;
  working: boolean;
}

/** An avatar with a dot while its member is on shift. */
export function PresenceAvatar({ memberId, working }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <MemberAvatar memberId={memberId} />
      {working && (
        <View accessible role="img" aria-label={t('today.team.onShift')} style={styles.dot} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 14,
    height: 14,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: brand.accent,
  },
}));
