import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetFrameProps } from '@/components/ui/SheetFrame';
import { useConfirmDiscard, useDiscardGuard } from '@/hooks/useDiscardGuard';

interface FormProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  /** Usually a `FormFooter`. */
  footer: ReactNode;
}

/** A screen with a pinned footer, which asks before its changed input is left behind. */
export function FormScreen<Values extends FieldValues>({
  control,
  ...screenProps
}: FormProps<Values> & ScreenProps): ReactElement {
  useDiscardGuard(useFormState({ control }).isDirty);
  return <Screen {...screenProps} />;
}

/** The same for a sheet. */
export function FormSheet<Values extends FieldValues>({
  control,
  onClose,
  ...sheetProps
}: FormProps<Values> & SheetFrameProps): ReactElement {
  const { isDirty } = useFormState({ control });
  const confirmDiscard = useConfirmDiscard();
  const requestClose = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return <Sheet {...sheetProps} onClose={requestClose} />;
}
