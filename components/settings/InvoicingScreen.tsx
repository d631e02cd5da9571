import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { InvoicePrefixField } from '@/components/auth/InvoicePrefixField';
import { FormSwitchField } from '@/components/forms/ChoiceFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/TextFields';
import { goBack } from '@/components/layout/navigation';
import { Card } from '@/components/ui/Card';
import { PickerField } from '@/components/ui/PickerField';
import { useMembership } from '@/hooks/useMembership';
import { useSubmit } from '@/hooks/useSubmit';

import { InvoicingHeldNotice, NextNumberSheet } from './NextNumberSheet';
import { OnlineFormFooter } from './OnlineFormFooter';
import { invoicingSchema } from './schemas';
import { useSaveBoutique } from './useSaveBoutique';

export function InvoicingScreen(): ReactElement {
  const { invoicePrefix = '', nextInvoiceNo = 1, pricesIncludeGst = false, upiId } = useMembership().boutique;
  const [isEditingNumber, setIsEditingNumber] = useState(false);
  const form = useForm({
    resolver: zodResolver(invoicingSchema),
    defaultValues: { invoicePrefix, pricesIncludeGst, upiId: upiId ?? '' },
  });
  const submit = useSubmit(form, { save: useSaveBoutique(), onSaved: goBack });
  const { control } = form;

  return (
    <FormScreen
      control={control}
      title="Invoicing"
      footer={<OnlineFormFooter control={control} label="Save invoicing" onPress={submit} />}
    >
      <InvoicingHeldNotice onConfirm={() => setIsEditingNumber(true)} />
      <Card>
        <InvoicePrefixField control={control} name="invoicePrefix" nextInvoiceNo={nextInvoiceNo} />
        <PickerField
          label="Next invoice number"
          icon="trending-up-outline"
          text={String(nextInvoiceNo)}
          hint="Numbers carry on across financial years."
          onPress={() => setIsEditingNumber(true)}
        />
      </Card>
      <Card>
        <FormSwitchField
          control={control}
          name="pricesIncludeGst"
          label="Prices include GST"
          description="Quote ₹1,500 all in, and the tax is worked out from it. Each order can change this."
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="upiId"
          label="UPI id"
          icon="qr-code-outline"
          placeholder="name@bank"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          hint="Optional. Invoices and the client’s order page show a QR code for the balance."
        />
      </Card>
      {isEditingNumber && <NextNumberSheet onClose={() => setIsEditingNumber(false)} />}
    </FormScreen>
  );
}
