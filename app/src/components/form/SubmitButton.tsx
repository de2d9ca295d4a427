import type { ComponentProps, ReactNode } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { Banner } from '../Banner';
import { Button } from '../Button';

type SubmitButtonProps = ComponentProps<typeof Button> & { error: Error | null };

/** A button that calls the server, below the error of its last call. */
export function SubmitButton({ error, ...buttonProps }: SubmitButtonProps): ReactNode {
  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button {...buttonProps} />
    </>
  );
}
