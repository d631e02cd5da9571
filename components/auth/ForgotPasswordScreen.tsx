import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormFooter } from '@/components/forms/FormFooter';
import { FormEmailField, FormTextField } from '@/components/forms/TextFields';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { useAppDispatch } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { showFailureToast, showToast } from '@/services/toasts';
import { authenticate } from '@/store/session/lifecycle';
import { sendRequest } from '@/store/sync/requests';
import { emailSchema } from '@/utils/fieldSchemas';
import { normalizeDigits } from '@/utils/numbers';

import { NewPasswordField } from './AccountFields';
import { AuthPage } from './AuthPage';
import { newPasswordSchema } from './schemas';

const requestSchema = z.object({ email: emailSchema });
const resetSchema = z.object({
  // The server allows few attempts, so a code that cannot match is not sent.
  code: z
    .string()
    .overwrite((text) => normalizeDigits(text).replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6-digit code from the email.'),
  password: newPasswordSchema,
});

function requestResetCode(email: string) {
  return sendRequest(({ account }) => account.requestResetCode({ email }));
}

export function ForgotPasswordScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(requestSchema), defaultValues: { email } });
  const submit = useSubmit(form, {
    save: (values) => dispatch(requestResetCode(values.email)),
    onSaved: (_, values) => setRecipient(values.email),
  });

  if (recipient) return <ResetPasswordPage email={recipient} onChangeEmail={() => setRecipient(null)} />;
  return (
    <AuthPage hasBackButton title="Forgot your password?" message="We’ll email you a code to choose a new one.">
      <FormEmailField
        control={form.control}
        name="email"
        label="Email"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormFooter control={form.control} label="Send code" onPress={submit} />
    </AuthPage>
  );
}

function ResetPasswordPage({ email, onChangeEmail }: { email: string; onChangeEmail(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({ resolver: zodResolver(resetSchema), defaultValues: { code: '', password: '' } });
  const submit = useSubmit(form, {
    save: (values) => dispatch(authenticate(({ account }) => account.resetPassword({ email, ...values }))),
  });
  const { control } = form;

  async function resendCode(): Promise<void> {
    const result = await dispatch(requestResetCode(email));
    if (!result.ok) return showFailureToast(result.failure);
    form.resetField('code');
    showToast('success', 'New code sent. Use the latest email.');
  }

  return (
    <AuthPage
      hasBackButton
      title="Check your email"
      message={`If ${email} has an account, a 6-digit code is on its way. It works for 15 minutes.`}
    >
      <FormTextField
        control={control}
        name="code"
        label="Code"
        icon="key-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <NewPasswordField
        control={control}
        name="password"
        label="New password"
        hint="At least 8 characters. Your other phones will be signed out."
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormFooter control={control} label="Save and sign in" onPress={submit} />
      <Row gap="sm">
        <Button fill label="Resend code" variant="tinted" onPress={resendCode} />
        <Button fill label="Change email" variant="outline" onPress={onChangeEmail} />
      </Row>
    </AuthPage>
  );
}
