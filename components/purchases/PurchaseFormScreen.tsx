import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormDateField } from '@/components/forms/ChoiceFields';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/TextFields';
import { goBack } from '@/components/layout/navigation';
import { FailedEntryNotice } from '@/components/sync/SyncBadge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { FormVendorField } from '@/components/vendors/FormVendorField';
import { useDevice } from '@/contexts/ServicesContext';
import { useToday } from '@/hooks/useClock';
import { useEditedRecord, useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { useSubmitWrites } from '@/hooks/useWrites';
import type { QueueEntry } from '@/store/queue/entry';
import { selectVendorPurchases } from '@/store/selectors/purchases';
import { formatPastDate } from '@/utils/dates';
import { formatRupees } from '@/utils/numbers';
import { findPurchaseByBillNumber } from '@/utils/purchases';
import { joinParts } from '@/utils/text';

import { PurchaseLinesField } from './PurchaseLinesField';
import {
  buildLineInput,
  buildPurchaseFormInput,
  calculateInputTotals,
  type PurchaseFormControl,
  type PurchaseFormInput,
  purchaseSchema,
} from './purchaseSchema';

export function NewPurchaseScreen(): ReactElement {
  const { vendorId, itemId } = useLocalSearchParams<{ vendorId?: string; itemId?: string }>();
  const vendor = useRecord('vendors', vendorId);
  const item = useRecord('items', itemId);
  const today = useToday();
  const lines = item ? [buildLineInput(item)] : [];
  return (
    <PurchaseForm
      defaultValues={{ vendorId: vendor?.id ?? '', date: today, billNumber: '', lines }}
      onSaved={(purchaseId) => router.replace(`/purchases/${purchaseId}`)}
    />
  );
}

/** Corrects a failed create. A saved purchase is immutable, so its route redirects to the detail screen. */
export function PurchaseCorrectionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { draft, failedEntry } = useEditedRecord('purchases', id);
  if (!draft || !failedEntry) return <Redirect href={`/purchases/${id}`} />;
  return <PurchaseForm defaultValues={buildPurchaseFormInput(draft)} failedEntry={failedEntry} onSaved={goBack} />;
}

interface PurchaseFormProps {
  defaultValues: PurchaseFormInput;
  failedEntry?: QueueEntry;
  onSaved(purchaseId: string): void;
}

function PurchaseForm({ defaultValues, failedEntry, onSaved }: PurchaseFormProps): ReactElement {
  const { generateId } = useDevice();
  const today = useToday();
  const submitWrites = useSubmitWrites();
  const [recordId] = useState(() => failedEntry?.recordId ?? generateId());
  const form = useForm({ resolver: zodResolver(purchaseSchema), defaultValues });
  const submit = useSubmit(form, {
    save: (body) =>
      submitWrites(
        [{ resource: 'purchases', action: 'create', recordId, body, replaces: failedEntry?.idempotencyKey }],
        'Purchase saved',
      ),
    onSaved: () => onSaved(recordId),
  });
  const { control } = form;

  return (
    <FormScreen
      control={control}
      title={failedEntry ? 'Fix purchase' : 'New purchase'}
      footer={<PurchaseFooter control={control} onSubmit={submit} />}
    >
      <FailedEntryNotice entry={failedEntry} />
      <Card>
        <FormVendorField control={control} name="vendorId" />
        <Row wrap align="flex-start">
          <Row style={styles.wrappingField}>
            <FormDateField fill control={control} name="date" label="Date" maxDate={today} />
          </Row>
          <Row style={styles.wrappingField}>
            <BillNumberField control={control} purchaseId={recordId} />
          </Row>
        </Row>
      </Card>
      <PurchaseLinesField control={control} />
    </FormScreen>
  );
}

function BillNumberField({ control, purchaseId }: { control: PurchaseFormControl; purchaseId: string }): ReactElement {
  const today = useToday();
  const [vendorId, billNumber] = useWatch({ control, name: ['vendorId', 'billNumber'] });
  const vendorPurchases = useAppSelector((state) => selectVendorPurchases(state, vendorId));
  const otherPurchases = vendorPurchases.filter((purchase) => purchase.id !== purchaseId);
  const duplicate = findPurchaseByBillNumber(otherPurchases, billNumber);
  return (
    <FormTextField
      fill
      control={control}
      name="billNumber"
      label="Bill number"
      placeholder="Optional"
      autoCapitalize="characters"
      autoCorrect={false}
      warning={duplicate && `Already entered for ${formatPastDate(duplicate.date, today)}.`}
    />
  );
}

function PurchaseFooter({ control, onSubmit }: { control: PurchaseFormControl; onSubmit(): unknown }): ReactElement {
  const { total } = calculateInputTotals(useWatch({ control, name: 'lines' }));
  return (
    <FormFooter
      control={control}
      label={joinParts('Save purchase', total.gt(0) && formatRupees(total))}
      onPress={onSubmit}
    />
  );
}

// A date is truncated below this flexBasis, so the two fields stack on a narrow screen.
const styles = StyleSheet.create({ wrappingField: { flexGrow: 1, flexBasis: 150 } });
