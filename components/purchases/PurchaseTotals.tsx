import { Big, type BigSource } from 'big.js';
import type { ReactElement } from 'react';

import { Card, Divider } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatRupees } from '@/utils/numbers';

export function PurchaseTotals({ cost, total }: { cost: BigSource; total: BigSource }): ReactElement {
  return (
    <Card>
      <ValueRow label="Before GST" value={formatRupees(cost)} />
      <ValueRow label="GST" value={formatRupees(new Big(total).minus(cost))} />
      <Divider />
      <ValueRow isTotal label="Total" value={formatRupees(total)} />
    </Card>
  );
}
