import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormFooter } from '@/components/forms/FormFooter';
import { NEXT_FIELD_PROPS } from '@/components/forms/nextField';
import { FormEmailField, FormPasswordField } from '@/components/forms/TextFields';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { authenticate } from '@/store/session/lifecycle';
import { emailSchema } from '@/utils/fieldSchemas';

import { AuthPage } from './AuthPage';
import { passwordSchema } from './schemas';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const expiredEmail = useAppSelector((state) => state.session.expiredEmail);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const submit = useSubmit(form, {
    save: (credentials) => dispatch(authenticate(({ account }) => account.signIn(credentials))),
  });
  const { control } = form;

  return (
    <AuthPage title="Welcome back">
      {expiredEmail !== null && (
        <Notice tone="info" message="Please sign in again. Any changes that hadn’t synced are still on this phone." />
      )}
      <FormEmailField {...NEXT_FIELD_PROPS} control={control} name="email" label="Email" autoComplete="email" />
      <FormPasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Row justify="flex-end">
        <TextButton
          label="Forgot password?"
          onPress={() => router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } })}
        />
      </Row>
      <FormFooter control={control} label="Sign in" onPress={submit} />
      <Row gap="sm">
        <Button fill label="Create a boutique" variant="tinted" onPress={() => router.push('/sign-up')} />
        <Button fill label="I have an invite" variant="outline" onPress={() => router.push('/join')} />
      </Row>
    </AuthPage>
  );
}
