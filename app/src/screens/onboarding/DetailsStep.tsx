import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { ProfileFields } from '../../components/player/ProfileFields';
import type { ProfileForm } from '../../components/player/useProfileForm';
import { StepLayout } from './StepLayout';

type DetailsStepProps = { form: ProfileForm; onContinue: () => void };

export function DetailsStep({ form, onContinue }: DetailsStepProps): ReactNode {
  const handleContinue = form.handleSubmit(() => {
    Keyboard.dismiss();
    onContinue();
  });

  return (
    <StepLayout
      stepNumber={1}
      title="About You"
      message="No account is needed. What you enter stays on this phone."
      footer={<Button label="Continue" onPress={handleContinue} />}
    >
      <ProfileFields control={form.control} />
    </StepLayout>
  );
}
