import { type ClientDetails, limits, suggestClients } from '@crewlark/core';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { Avatar, FormTextField, ListCard, ListRow, Stack } from '@/components/ui';
import { joinDetails, useTranslation } from '@/i18n';
import { useRequestsWithClients } from '@/store/remote/records';
import type { RequestFormState } from './useRequestForm';

/** The client's name. While it is typed, known clients are offered, and picking one fills in the rest. */
export function ClientNameField({
  form,
  autoFocus,
}: {
  form: RequestFormState;
  autoFocus: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const requests = useRequestsWithClients(typed);
  const clients = useMemo(() => suggestClients(requests, typed), [requests, typed]);
  const picked = useRef<ClientDetails>(undefined);

  function pick(client: ClientDetails): void {
    for (const name of ['clientName', 'clientPhone', 'address'] as const) {
      // Where this client has no value, what was typed stays and another client's goes.
      const isAnothers =
        form.getValues(name) === (picked.current ?? form.formState.defaultValues)?.[name];
      if (client[name] || isAnothers) {
        form.setValue(name, client[name] ?? '', { shouldDirty: true, shouldValidate: true });
      }
    }
    picked.current = client;
    setTyped('');
    form.setFocus('description');
  }

  return (
    <Stack gap={8}>
      <FormTextField
        control={form.control}
        name="clientName"
        label={t('requests.form.clientName')}
        limit={limits.clientName}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onChangeText={setTyped}
        onSubmitEditing={() => form.setFocus('clientPhone')}
      />
      {clients.length > 0 && (
        <Stack role="group" aria-label={t('requests.form.knownClients')}>
          <ListCard>
            {clients.map((client) => (
              <ListRow
                key={client.clientName}
                title={client.clientName}
                subtitle={joinDetails(client.clientPhone, client.address)}
                leading={<Avatar name={client.clientName} />}
                chevron={false}
                onPress={() => pick(client)}
              />
            ))}
          </ListCard>
        </Stack>
      )}
    </Stack>
  );
}
