import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { FieldProps } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/TextField';

type EmailFieldProps = FieldProps & TextInputProps & { control: Control<{ email: string }> };

export function EmailField(props: EmailFieldProps): ReactNode {
  return (
    <FormTextField
      name="email"
      placeholder="name@example.com"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
