import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormTextField } from '@/components/forms/TextFields';
import { goBack } from '@/components/layout/navigation';
import { RecordGate } from '@/components/layout/RecordGate';
import { FailedEntryNotice } from '@/components/sync/SyncBadge';
import { Card } from '@/components/ui/Card';
import type { Vendor } from '@/types';

import { useVendorForm } from './useVendorForm';
import { VendorFields } from './VendorFields';

export function NewVendorScreen(): ReactElement {
  return <VendorForm onSaved={(vendorId) => router.replace(`/vendors/${vendorId}`)} />;
}

export function VendorEditScreen(): ReactElement {
  return (
    <RecordGate resource="vendors" title="Edit vendor">
      {(vendor) => <VendorForm vendor={vendor} onSaved={goBack} />}
    </RecordGate>
  );
}

function VendorForm({ vendor, onSaved }: { vendor?: Vendor; onSaved(vendorId: string): void }): ReactElement {
  const { recordId, control, failedEntry, submit } = useVendorForm({ vendor, onSaved });
  return (
    <FormScreen
      control={control}
      title={vendor ? 'Edit vendor' : 'New vendor'}
      subtitle={vendor?.name}
      footer={<FormFooter control={control} label="Save vendor" onPress={submit} />}
    >
      <FailedEntryNotice entry={failedEntry} />
      <Card>
        <VendorFields control={control} vendorId={recordId} />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Address, what they stock, credit terms"
          multiline
        />
      </Card>
    </FormScreen>
  );
}
