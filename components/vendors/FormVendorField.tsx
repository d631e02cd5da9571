import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormSheet } from '@/components/forms/FormScreen';
import { type FieldBinding, usePickedField } from '@/components/forms/usePickedField';
import { Button } from '@/components/ui/Button';
import { Avatar } from '@/components/ui/IconTile';
import { MessageState } from '@/components/ui/MessageState';
import { PickerField } from '@/components/ui/PickerField';
import { SearchSheet } from '@/components/ui/SearchSheet';
import { runAfterSheetCloses } from '@/components/ui/SheetFrame';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectMatchingVendors } from '@/store/selectors/purchases';

import { useVendorForm } from './useVendorForm';
import { VendorFields } from './VendorFields';
import { VendorRow } from './VendorRow';

/** Picks a vendor, or creates one without leaving the form. The form value is its id, or '' for none. */
export function FormVendorField<Values extends FieldValues>(binding: FieldBinding<Values, string>): ReactElement {
  const { value, onChange, error, ref } = usePickedField<Values, string>(binding);
  const vendor = useRecord('vendors', value);
  const [isOpen, setIsOpen] = useState(false);
  const selectVendor = (vendorId: string) => {
    setIsOpen(false);
    onChange(vendorId);
  };

  return (
    <>
      <PickerField
        ref={ref}
        label="Vendor"
        placeholder="Choose a vendor"
        icon="storefront-outline"
        leading={vendor && <Avatar name={vendor.name} size={32} />}
        text={vendor?.name}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <VendorPickerSheet onSelect={selectVendor} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface VendorSheetProps {
  onSelect(vendorId: string): void;
  onClose(): void;
}

function VendorPickerSheet({ onSelect, onClose }: VendorSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const vendors = useAppSelector((state) => selectMatchingVendors(state, query));

  return (
    <SearchSheet
      title="Choose a vendor"
      searchLabel="Search vendors"
      query={query}
      onQueryChange={setQuery}
      rows={vendors}
      getKey={(vendor) => vendor.id}
      renderRow={(vendor) => <VendorRow vendor={vendor} onPress={() => onSelect(vendor.id)} />}
      empty={<MessageState icon="storefront-outline" title="No vendors yet" message="A name is enough to add one." />}
      footer={<Button label="New vendor" icon="add" variant="tinted" onPress={() => setIsCreating(true)} />}
      onClose={onClose}
    >
      {isCreating && <NewVendorSheet name={query} onSelect={onSelect} onClose={() => setIsCreating(false)} />}
    </SearchSheet>
  );
}

function NewVendorSheet({ name, onSelect, onClose }: VendorSheetProps & { name: string }): ReactElement {
  const { recordId, control, submit } = useVendorForm({
    prefill: { name },
    onSaved(vendorId) {
      onClose();
      runAfterSheetCloses(() => onSelect(vendorId));
    },
  });
  return (
    <FormSheet
      control={control}
      title="New vendor"
      onClose={onClose}
      footer={<FormFooter control={control} label="Save vendor" onPress={submit} />}
    >
      <VendorFields control={control} vendorId={recordId} />
    </FormSheet>
  );
}
