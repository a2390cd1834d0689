import {
  changedFields,
  createRow,
  editRow,
  fold,
  type Group,
  groupFields,
  limits,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useCommit } from '@/components/changes/useCommit';
import { useActiveMembers, useMemberNames } from '@/components/people/members';
import {
  Avatar,
  Button,
  Field,
  FormTextField,
  MultiChips,
  Sheet,
  useConfirmDiscard,
} from '@/components/ui';
import { useSchemaForm, useTranslation } from '@/i18n';
import { useAll, useNewId } from '@/store';

/** Makes a group with its first members, or renames `group`. */
export function GroupSheet({ group, onClose }: { group?: Group; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const confirmDiscard = useConfirmDiscard();
  const newId = useNewId();
  const names = useMemberNames();
  const members = useActiveMembers();
  const others = useAll('group').filter(({ id }) => id !== group?.id);
  // Chips, filters and spoken commands know a group by its name alone.
  const schema = groupFields.refine(
    ({ name }) => others.every((other) => fold(other.name) !== fold(name)),
    { path: ['name'], error: 'groups.nameTaken' },
  );
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    name: group?.name ?? '',
    memberIds: [],
  });
  const { isDirty } = formState;
  const { value, onChange } = useController({ control, name: 'memberIds' }).field;

  const save = handleSubmit((fields) => {
    const step = group
      ? editRow('group', group.id, changedFields({ name: group.name }, { name: fields.name }))
      : createRow('group', newId(), fields);
    const done = t(group ? 'groups.renamed' : 'groups.created');
    if (commit(step, { done }).status === 'applied') onClose();
  });

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      open
      onClose={close}
      title={t(group ? 'groups.rename' : 'groups.new')}
      footer={<Button label={t(group ? 'common.save' : 'groups.create')} onPress={() => save()} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('groups.name')}
        placeholder={t('groups.namePlaceholder')}
        limit={limits.groupName}
        autoFocus
        autoComplete="off"
        onSubmitEditing={group && (() => save())}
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
