import { type ReactElement, useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { usePermission } from '@/hooks/useMembership';
import type { Order } from '@/types';

import { IssueInvoiceSheet } from './IssueInvoiceSheet';
import { useIssueAction } from './useIssueAction';

type IssueInvoiceButtonProps = { order: Order } & Pick<ButtonProps, 'fill' | 'variant'>;

/** Renders nothing for a role that cannot issue invoices. */
export function IssueInvoiceButton({ order, ...buttonProps }: IssueInvoiceButtonProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const issueAction = useIssueAction();
  if (!usePermission('invoices.issue')) return null;
  return (
    <>
      <Button {...buttonProps} {...issueAction} onPress={() => setIsOpen(true)} />
      {isOpen && <IssueInvoiceSheet order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
}
