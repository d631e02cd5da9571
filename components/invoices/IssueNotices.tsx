import { Big } from 'big.js';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { FAILURE_MESSAGES } from '@/constants/errorMessages';
import { UNREGISTERED_GST_MESSAGE } from '@/constants/gst';
import { useMembership, usePermission } from '@/hooks/useMembership';
import type { Client } from '@/types';
import { BUYER_ADDRESS_THRESHOLD, type InvoiceFigures, isTaxCharged } from '@/utils/invoices';
import { formatRupees } from '@/utils/numbers';

interface IssueNoticesProps {
  figures: InvoiceFigures;
  client: Client | undefined;
  onNavigate(href: Href): void;
}

/** What to know before issuing. Only a hold after a restore and an order without charges prevent it. */
export function IssueNotices({ figures, client, onNavigate }: IssueNoticesProps): ReactElement {
  const { boutique } = useMembership();
  const canEditBoutique = usePermission('boutique.manage');
  const canEditClient = usePermission('clients.write');
  const renderSettingsChip = (label: string, href: Href) =>
    canEditBoutique && <Chip label={label} onPress={() => onNavigate(href)} />;

  return (
    <>
      {boutique.isInvoicingHeld && (
        <Notice tone="danger" title="Invoicing is on hold" message={FAILURE_MESSAGES.invoicing_held}>
          {renderSettingsChip('Confirm the number', '/settings/invoicing')}
        </Notice>
      )}
      {figures.lines.length === 0 && <Notice tone="danger" message={FAILURE_MESSAGES.no_charged_lines} />}
      {!boutique.gstin && isTaxCharged(figures) && <Notice tone="warning" message={UNREGISTERED_GST_MESSAGE} />}
      {!boutique.address && (
        <Notice
          tone="info"
          message={`Your boutique’s address won’t be on this invoice.${canEditBoutique ? '' : ' The owner can add it in Settings.'}`}
        >
          {renderSettingsChip('Add boutique address', '/settings/boutique')}
        </Notice>
      )}
      {client && !client.address && new Big(figures.taxable).gte(BUYER_ADDRESS_THRESHOLD) && (
        <Notice
          tone="warning"
          message={`From ${formatRupees(BUYER_ADDRESS_THRESHOLD)}, an invoice should show the client’s address.`}
        >
          {canEditClient && <Chip label="Add her address" onPress={() => onNavigate(`/clients/${client.id}/edit`)} />}
        </Notice>
      )}
    </>
  );
}
