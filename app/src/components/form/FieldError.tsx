import type { ReactNode } from 'react';

import { AppText } from '../AppText';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (message === undefined) return null;

  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
