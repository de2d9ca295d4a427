import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';

import { FieldError } from '../../components/form/FieldError';

/** Says when a save was refused, since the field with the error may be scrolled out of view. */
export function FormErrorNotice({ errors }: { errors: FieldErrors }): ReactNode {
  const hasErrors = Object.keys(errors).length > 0;
  return hasErrors && <FieldError message="Not saved yet. Check the marked fields." />;
}
