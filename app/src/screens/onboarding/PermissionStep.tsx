import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { TipCard } from '../../components/TipCard';
import { PermissionIllustration } from './PermissionIllustration';
import type { PermissionPrompt } from './permissionPrompts';
import { StepLayout } from './StepLayout';

type PermissionStepProps = {
  prompt: PermissionPrompt;
  requestPermission: () => Promise<unknown>;
  onContinue: () => void;
};

export function PermissionStep({
  prompt,
  requestPermission,
  onContinue,
}: PermissionStepProps): ReactNode {
  async function handleRequest(): Promise<void> {
    // A failed request counts as a refusal: the screen that needs the permission asks again.
    await requestPermission().catch(noop);
    onContinue();
  }

  return (
    <StepLayout
      stepNumber={prompt.stepNumber}
      title={prompt.title}
      message={prompt.message}
      footer={
        <>
          <Button label={prompt.requestLabel} onPress={handleRequest} />
          <Button variant="link" label="Not Now" onPress={onContinue} />
        </>
      }
    >
      <PermissionIllustration icon={prompt.icon} secondaryIcons={prompt.secondaryIcons} />
      <TipCard
        icon="shield-checkmark-outline"
        title={prompt.privacyTitle}
        message={prompt.privacyMessage}
      />
    </StepLayout>
  );
}
