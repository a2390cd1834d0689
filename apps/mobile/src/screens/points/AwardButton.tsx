import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { AwardSheet } from './AwardSheet';

interface Props {
  initialMemberId?: string;
  onSaved: () => void;
}

export function AwardButton({ initialMemberId, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="star" label={t('points.form.award.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AwardSheet
          initialMemberId={initialMemberId}
          onCancel={() => setIsOpen(false)}
          onSaved={() => {
            setIsOpen(false);
            onSaved();
          }}
        />
      )}
    </>
  );
}
