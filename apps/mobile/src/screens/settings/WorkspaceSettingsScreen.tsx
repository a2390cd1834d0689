import {
  AUTO_APPROVE_CONFIDENCE,
  editRow,
  getZoneCity,
  type Input,
  limits,
  type Weekday,
} from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import {
  ListCard,
  ListRow,
  OptionSheet,
  Screen,
  SectionHeader,
  SwitchRow,
  useConfirm,
} from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { type Committed, useSession, useWorkspace } from '@/store';
import { OwnershipActions } from './OwnershipActions';
import { RenameSheet } from './RenameSheet';
import { TimeZoneSheet } from './TimeZoneSheet';

const weekdays: Weekday[] = [1, 2, 3, 4, 5, 6, 0];

export function WorkspaceSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const commit = useCommit();
  const confirm = useConfirm();
  const workspace = useWorkspace();
  const { photoCheck } = useSession().capabilities;
  const [openSheet, setOpenSheet] = useState<'name' | 'timezone' | 'weekStart'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const updateWorkspace = (fields: Input<'workspace'>, done?: string): Committed =>
    commit(editRow('workspace', workspace.id, fields), { done });

  async function changeTimeZone(timezone: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.timeZone.confirmTitle', { city: getZoneCity(timezone) }),
      message: t('settings.timeZone.confirmMessage'),
      confirmLabel: t('settings.timeZone.confirm'),
      icon: 'earth',
    });
    if (isConfirmed) updateWorkspace({ timezone });
  }

  return (
    <Screen title={t('nav.titles.WorkspaceSettings')}>
      <ListCard>
        <ListRow
          icon="storefront"
          title={t('auth.create.name')}
          subtitle={workspace.name}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon="earth"
          tone="green"
          title={t('settings.timeZone.title')}
          subtitle={t('settings.timeZone.summary', {
            city: getZoneCity(workspace.timezone),
            time: format.time(now),
          })}
          onPress={() => setOpenSheet('timezone')}
        />
        <ListRow
          icon="calendar"
          tone="violet"
          title={t('settings.workspace.weekStart')}
          subtitle={format.weekday(workspace.weekStartsOn, 'wide')}
          onPress={() => setOpenSheet('weekStart')}
        />
      </ListCard>

      <SectionHeader title={t('settings.workspace.rules')} />
      <ListCard>
        <SwitchRow
          icon="sparkles"
          tone="amber"
          title={t('settings.workspace.autoApprove')}
          subtitle={
            photoCheck
              ? t('settings.workspace.autoApproveHint', {
                  confidence: format.percent(AUTO_APPROVE_CONFIDENCE),
                })
              : t('settings.workspace.autoApproveUnavailable')
          }
          value={workspace.autoApprove}
          onChange={(autoApprove) => updateWorkspace({ autoApprove })}
        />
        <SwitchRow
          icon="people"
          title={t('settings.workspace.shareRota')}
          subtitle={t('settings.workspace.shareRotaHint')}
          value={workspace.shareRota}
          onChange={(shareRota) => updateWorkspace({ shareRota })}
        />
      </ListCard>

      <SectionHeader title={t('settings.workspace.ownership')} />
      <OwnershipActions />

      {openSheet === 'name' && (
        <RenameSheet
          title={t('settings.workspace.rename')}
          label={t('auth.create.name')}
          name={workspace.name}
          maxLength={limits.workspaceName}
          onSave={(name) => updateWorkspace({ name }, t('settings.renamed'))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'timezone' && (
        <TimeZoneSheet value={workspace.timezone} onChange={changeTimeZone} onClose={closeSheet} />
      )}
      <OptionSheet
        open={openSheet === 'weekStart'}
        label={t('settings.workspace.weekStart')}
        options={weekdays.map((value) => ({ value, label: format.weekday(value, 'wide') }))}
        value={workspace.weekStartsOn}
        onChange={(weekStartsOn) => updateWorkspace({ weekStartsOn })}
        onClose={closeSheet}
      />
    </Screen>
  );
}
