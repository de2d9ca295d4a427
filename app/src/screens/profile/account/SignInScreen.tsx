import { useState, type ReactNode } from 'react';

import type { RootScreenProps } from '../../../navigation/types';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  return isCodeSent ? (
    <CodeStep
      email={email}
      onChangeEmail={() => setProgress({ email, isCodeSent: false })}
      onSignedIn={() => navigation.goBack()}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(recipientEmail) => setProgress({ email: recipientEmail, isCodeSent: true })}
    />
  );
}
