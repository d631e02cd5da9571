import { Big, type BigSource } from 'big.js';
import type { ReactElement } from 'react';

import { Card, Divider } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatRupees } from '@/utils/numbers';

export function PurchaseTotals({ cost, total }: { cost: BigSource; total: BigSource }): ReactElement {
  const formatAmount = (amount: BigSource) => formatRupees(amount, { showPaise: true });
  return (
    <Card>
      <ValueRow label="Before GST" value={formatAmount(cost)} />
      <ValueRow label="GST" value={formatAmount(new Big(total).minus(cost))} />
      <Divider />
      <ValueRow isTotal label="Total" value={formatAmount(total)} />
    </Card>
  );
}
