import type { ReactElement } from 'react';

import { PagesFooter } from '@/components/layout/PagesFooter';
import { PaymentHistory } from '@/components/payments/PaymentHistory';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useOlderRecords } from '@/hooks/usePages';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsInvoiceFetched } from '@/store/selectors/invoices';
import { selectOrderPayments } from '@/store/selectors/payments';
import type { Invoice } from '@/types';

/** Every payment of an order counts toward its live invoice. */
export function InvoicePayments({ invoice: { id, orderId } }: { invoice: Invoice }): ReactElement {
  const isFetched = useAppSelector((state) => selectIsInvoiceFetched(state, id));
  const pages = useOlderRecords('payments', isFetched ? { orderId } : null);
  const payments = useAppSelector((state) => selectOrderPayments(state, orderId));
  return (
    <>
      <SectionTitle title="Payments" />
      {(payments.length > 0 || !(pages.isLoading || pages.failure)) && <PaymentHistory payments={payments} />}
      <PagesFooter pages={pages} />
    </>
  );
}
