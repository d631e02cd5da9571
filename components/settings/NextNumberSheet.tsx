import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/TextFields';
import { Chip } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useMembership } from '@/hooks/useMembership';
import { useSubmit } from '@/hooks/useSubmit';
import { previewInvoiceNumber } from '@/utils/invoiceNumbers';

import { OnlineFormFooter } from './OnlineFormFooter';
import { buildNextNumberSchema } from './schemas';
import { usePatchBoutique } from './useSaveBoutique';

/** The only sender of nextInvoiceNo, because sending it also resumes invoicing after a restore. */
export function NextNumberSheet({ onClose }: { onClose(): void }): ReactElement {
  const { invoicePrefix = '', nextInvoiceNo = 1, isInvoicingHeld } = useMembership().boutique;
  const today = useToday();
  const numberSchema = buildNextNumberSchema(nextInvoiceNo);
  const form = useForm({
    resolver: zodResolver(z.object({ nextInvoiceNo: numberSchema })),
    defaultValues: { nextInvoiceNo: String(nextInvoiceNo) },
  });
  const submit = useSubmit(form, { save: usePatchBoutique('Next invoice number saved'), onSaved: onClose });
  const { control } = form;
  const sequence = numberSchema.safeParse(useWatch({ control, name: 'nextInvoiceNo' })).data;

  return (
    <FormSheet
      control={control}
      title="Next invoice number"
      onClose={onClose}
      footer={
        <OnlineFormFooter
          control={control}
          label={isInvoicingHeld ? 'Resume invoicing' : 'Save number'}
          onPress={submit}
        />
      }
    >
      <Text tone="secondary">
        {isInvoicingHeld
          ? 'Invoices issued after the backup are missing from Taanka. Find the last one you gave a client, and enter the number after it.'
          : 'Raise it to carry on from your bill book. Once saved, it can’t be lowered.'}
      </Text>
      <FormTextField
        control={control}
        name="nextInvoiceNo"
        label="Next number"
        inputMode="numeric"
        selectTextOnFocus
        hint={
          sequence ? `Your next invoice will be ${previewInvoiceNumber(invoicePrefix, sequence, today)}.` : undefined
        }
      />
    </FormSheet>
  );
}

export function InvoicingHeldNotice({ onConfirm }: { onConfirm(): void }): ReactElement | null {
  if (!useMembership().boutique.isInvoicingHeld) return null;
  return (
    <Notice
      tone="warning"
      title="Invoicing is paused"
      message="A backup was restored. Confirm the next invoice number so that none is used twice."
    >
      <Chip label="Confirm next number" onPress={onConfirm} />
    </Notice>
  );
}
