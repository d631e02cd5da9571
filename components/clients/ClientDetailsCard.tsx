import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { STATE_NAMES } from '@/constants/gst';
import type { Client } from '@/types';

/** The contact details that the identity card leaves out. It renders nothing if she has none. */
export function ClientDetailsCard({ client }: { client: Client }): ReactElement | null {
  const details = [
    { label: 'Email', value: client.email },
    { label: 'Address', value: client.address },
    { label: 'State', value: client.stateCode && STATE_NAMES[client.stateCode] },
    { label: 'GSTIN', value: client.gstin },
  ].filter((detail) => detail.value);
  if (details.length === 0) return null;

  return (
    <>
      <SectionTitle title="Contact details" />
      <Card>
        {details.map(({ label, value }) => (
          <Column key={label} gap="none">
            <Text variant="caption" tone="secondary">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </Column>
        ))}
      </Card>
    </>
  );
}
