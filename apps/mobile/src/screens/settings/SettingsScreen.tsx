import { languages } from '@crewlark/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard, ListRow, OptionRow, Screen, SectionHeader } from '@/components/ui';
import { languageNames, useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useClient, useMay } from '@/store';
import { AccountActions } from './AccountActions';
import { ProfileCard } from './ProfileCard';
import { ThemePicker } from './ThemePicker';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const canManageWorkspace = useMay('workspace.manage');
  return (
    <Screen title={t('nav.titles.Settings')}>
      <ProfileCard />
      <ListCard>
        <ListRow
          {...nav.link('NoticeSettings')}
          icon="notifications"
          tone="amber"
          title={t('nav.titles.NoticeSettings')}
          subtitle={t('settings.notificationsHint')}
        />
        {canManageWorkspace && (
          <ListRow
            {...nav.link('WorkspaceSettings')}
            icon="storefront"
            title={t('nav.titles.WorkspaceSettings')}
            subtitle={t('settings.workspace.hint')}
          />
        )}
        <ListRow
          {...nav.link('Workspaces')}
          icon="swap-horizontal"
          tone="green"
          title={t('nav.titles.Workspaces')}
          subtitle={t('settings.workspaces.hint')}
        />
      </ListCard>

      <SectionHeader title={t('settings.theme.title')} />
      <ThemePicker />

      <SectionHeader title={t('settings.language')} />
      <LanguagePicker />

      <SectionHeader title={t('settings.account')} />
      <AccountActions />
    </Screen>
  );
}

function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const currentLanguage = useFormat().language;
  return (
    <View role="radiogroup" aria-label={t('settings.language')}>
      <ListCard>
        {languages.map((language) => (
          <OptionRow
            key={language}
            title={languageNames[language]}
            active={language === currentLanguage}
            onPress={() => client.prefer({ language })}
          />
        ))}
      </ListCard>
    </View>
  );
}
