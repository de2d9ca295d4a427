import { zodResolver } from '@hookform/resolvers/zod';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  verifyRequestSchema,
} from '@tanteo/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { FormTextField } from '../../../components/form/TextField';
import { Row } from '../../../components/Layout';
import { useShowToast } from '../../../components/Toast';
import { useApi } from '../../../hooks/useApi';
import { useSubmission } from '../../../hooks/useSubmission';
import { useServices } from '../../../services/ServicesContext';
import { saveSignIn } from '../../../stores/account';
import { useStores } from '../../../stores/StoresContext';
import { spacing, textVariants } from '../../../theme/tokens';
import { SignInLayout } from './SignInLayout';

type CodeStepProps = { email: string; onChangeEmail: () => void; onSignedIn: () => void };

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactNode {
  const api = useApi();
  const stores = useStores();
  const { tokenStore } = useServices();
  const showToast = useShowToast();
  const { error, submitRequest } = useSubmission();
  const { control, handleSubmit, setValue, reset, formState } = useForm({
    resolver: zodResolver(verifyRequestSchema),
    defaultValues: { email, code: '' },
  });

  const verifyCode = handleSubmit((body) =>
    submitRequest(
      () => api.verifyCode(body),
      (response) => saveSignIn(stores, tokenStore, response).then(onSignedIn),
    ),
  );

  function handleCodeChange(code: string): void {
    setValue('code', code);
    if (verifyRequestSchema.shape.code.safeParse(code).success) void verifyCode();
  }

  function resendCode(): Promise<void> {
    return submitRequest(
      () => api.requestCode({ email }),
      () => {
        reset();
        showToast({ message: 'A new code is on its way.' });
      },
    );
  }

  return (
    <SignInLayout
      title="Check Your Email"
      message={`Enter the ${SIGN_IN_CODE_LENGTH}-digit code sent to ${email}.`}
      footer={
        <SubmitButton
          label={formState.isSubmitting ? 'Signing In' : 'Continue'}
          error={error}
          isDisabled={formState.isSubmitting}
          onPress={verifyCode}
        />
      }
    >
      <FormTextField
        control={control}
        name="code"
        label="Code"
        hint={`It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        placeholder={'•'.repeat(SIGN_IN_CODE_LENGTH)}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={handleCodeChange}
        style={styles.code}
      />
      <Row justify="space-between" wrap>
        <Button variant="link" label="Resend Code" onPress={resendCode} />
        <Button variant="link" label="Change Email" onPress={onChangeEmail} />
      </Row>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: { ...textVariants.largeTitle, letterSpacing: spacing.sm, textAlign: 'center' },
});
