import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema, SIGN_IN_CODE_LENGTH } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { SubmitButton } from '../../../components/form/SubmitButton';
import { useApi } from '../../../hooks/useApi';
import { useSubmission } from '../../../hooks/useSubmission';
import { EmailField } from './EmailField';
import { PrivacyTip } from './PrivacyTip';
import { SignInLayout } from './SignInLayout';

type EmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const api = useApi();
  const { error, submitRequest } = useSubmission();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });

  const sendCode = handleSubmit((body) =>
    submitRequest(
      () => api.requestCode(body),
      () => onCodeSent(body.email),
    ),
  );

  return (
    <SignInLayout
      title="Get on Court"
      message={`We will email you a ${SIGN_IN_CODE_LENGTH}-digit code, so there is no password to remember.`}
      footer={
        <SubmitButton
          label="Send Code"
          error={error}
          isDisabled={formState.isSubmitting}
          onPress={sendCode}
        />
      }
    >
      <EmailField
        control={control}
        label="Email"
        hint="Your first sign-in creates your account."
        autoComplete="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => sendCode()}
      />
      <PrivacyTip />
    </SignInLayout>
  );
}
