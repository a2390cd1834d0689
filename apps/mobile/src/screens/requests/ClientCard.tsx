import type { ClientDetails } from '@crewlark/core';
import type { ReactNode } from 'react';
import { CallButton } from '@/components/requests/CallButton';
import { Card, Icon, Row, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';

/** Who the client is and how to reach them, above whatever else the card says. */
export function ClientCard({
  client,
  children,
}: {
  client: ClientDetails;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { clientName, clientPhone, address } = client;
  return (
    <Card>
      <Stack gap={8}>
        <Row align="start" gap={12}>
          <Stack gap={0} grow>
            <Text variant="heading" level={2} selectable>
              {clientName}
            </Text>
            {!!clientPhone && (
              <Text color="quiet" selectable>
                {clientPhone}
              </Text>
            )}
          </Stack>
          <CallButton name={clientName} phone={clientPhone} />
        </Row>
        {!!address && (
          <Row align="start" gap={4}>
            <Icon
              name="location-outline"
              size={18}
              color="quiet"
              label={t('requests.form.address')}
            />
            <Text color="quiet" selectable grow>
              {address}
            </Text>
          </Row>
        )}
      </Stack>
      {children}
    </Card>
  );
}
