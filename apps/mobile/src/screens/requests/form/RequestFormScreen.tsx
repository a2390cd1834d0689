import type { ClientRequest } from '@crewlark/core';
import type { ReactNode } from 'react';
import { MissingRecord } from '@/components/records/MissingRecord';
import { Screen } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useRecord } from '@/store';
import { RequestForm } from './RequestForm';

export function RequestFormScreen({
  params: { id, draft },
}: ScreenProps<'RequestForm'>): ReactNode {
  return id ? <EditRequest key={id} id={id} draft={draft} /> : <RequestForm draft={draft} />;
}

function EditRequest({ id, draft }: { id: string; draft?: Partial<ClientRequest> }): ReactNode {
  const { t } = useTranslation();
  const lookup = useRecord('clientRequest', id);
  if (lookup.row) return <RequestForm request={lookup.row} draft={draft} />;
  return (
    <Screen title={t('requests.form.edit')}>
      <MissingRecord entity="clientRequest" lookup={lookup} />
    </Screen>
  );
}
