import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { BookingSheet } from '@/components/appointments/BookingSheet';
import { ActionTiles } from '@/components/ui/ActionTiles';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Avatar } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { usePermission } from '@/hooks/useMembership';
import type { Client } from '@/types';
import { buildWhatsAppUrl, formatPhone } from '@/utils/phones';

export function ClientIdentityCard({ client }: { client: Client }): ReactElement {
  const { id: clientId, name, phone } = client;
  const runDeviceAction = useDeviceAction();
  const canBook = usePermission('appointments.write');
  const canOrder = usePermission('orders.write');
  const [isBooking, setIsBooking] = useState(false);
  const openUrl = (url: string) => runDeviceAction(({ sharing }) => sharing.openUrl(url));

  return (
    <Card>
      <Row>
        <Avatar name={name} size={60} />
        <Column fill gap="none">
          <Text role="heading" variant="title">
            {name}
          </Text>
          {phone ? (
            <Text selectable tone="secondary">
              {formatPhone(phone)}
            </Text>
          ) : null}
        </Column>
      </Row>
      <ActionTiles
        actions={[
          !!phone && { icon: 'call-outline', label: 'Call', onPress: () => openUrl(`tel:${phone}`) },
          !!phone && { icon: 'logo-whatsapp', label: 'WhatsApp', onPress: () => openUrl(buildWhatsAppUrl(phone)) },
          canBook && { icon: 'calendar-outline', label: 'Book', onPress: () => setIsBooking(true) },
          canOrder && {
            icon: 'add',
            label: 'New order',
            isPrimary: true,
            onPress: () => router.push({ pathname: '/orders/new', params: { clientId } }),
          },
        ]}
      />
      {isBooking && <BookingSheet prefill={{ clientId }} onClose={() => setIsBooking(false)} />}
    </Card>
  );
}
