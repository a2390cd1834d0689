import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { IconButton } from '../controls/IconButton';
import { Input } from './Input';

interface Props {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      {...props}
      role="searchbox"
      icon="search-outline"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
