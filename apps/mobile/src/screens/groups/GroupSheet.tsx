import {
  changedFields,
  createRow,
  editRow,
  type Group,
  groupFields,
  isGroupNameTaken,
  limits,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useCommit } from '@/components/changes/useCommit';
import { useActiveMembers, useMemberNames } from '@/components/people/members';
import { Avatar, Button, Field, FormTextField, MultiChips, Sheet } from '@/components/ui';
import { useSchemaForm, useTranslation } from '@/i18n';
import { useAll, useNewId } from '@/store';

interface Props {
  group?: Group;
  /** Initial values, such as those of a voice action. */
  draft?: Partial<Group>;
  onClose: () => void;
}

/** Makes a group with its first members, or renames `group`. */
export function GroupSheet({ group, draft, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const newId = useNewId();
  const names = useMemberNames();
  const members = useActiveMembers();
  const groups = useAll('group');
  const schema = groupFields.refine(({ name }) => !isGroupNameTaken(groups, name, group?.id), {
    path: ['name'],
    error: 'groups.nameTaken',
  });
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    name: draft?.name ?? group?.name ?? '',
    memberIds: draft?.memberIds ?? [],
  });
  const { value, onChange } = useController({ control, name: 'memberIds' }).field;

  const saveGroup = handleSubmit((fields) => {
    const step = group
      ? editRow('group', group.id, changedFields({ name: group.name }, { name: fields.name }))
      : createRow('group', newId(), fields);
    const done = t(group ? 'groups.renamed' : 'groups.created');
    if (commit(step, { done }).status === 'applied') onClose();
  });

  return (
    <Sheet
      open
      onClose={onClose}
      isDirty={formState.isDirty}
      title={t(group ? 'groups.rename' : 'groups.new')}
      footer={
        <Button label={t(group ? 'common.save' : 'groups.create')} onPress={() => saveGroup()} />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('groups.name')}
        placeholder={t('groups.namePlaceholder')}
        limit={limits.groupName}
        autoFocus
        autoComplete="off"
        onSubmitEditing={group && (() => saveGroup())}
      />
      {!group && (
        <Field label={t('groups.members')}>
          <MultiChips
            label={t('groups.members')}
            options={members.map(({ id, displayName }) => ({
              value: id,
              label: names.short(id),
              leading: <Avatar name={displayName} size="small" />,
            }))}
            values={value ?? []}
            onChange={onChange}
          />
        </Field>
      )}
    </Sheet>
  );
}
