import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { HAND_LABELS } from '../../format/playerLabels';
import { spacing } from '../../theme/tokens';
import { SegmentedField } from '../form/SegmentedField';
import { FormTextField } from '../form/TextField';
import { Column } from '../Layout';
import { createOptions } from '../option';
import { LevelField } from './LevelField';
import type { ProfileForm } from './useProfileForm';

const HAND_OPTIONS = createOptions(['left', 'right'], HAND_LABELS);

export function ProfileFields({ control }: Pick<ProfileForm, 'control'>): ReactNode {
  return (
    <Column gap={spacing.md}>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        placeholder="As it appears on the scoreboard"
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="hand"
        render={({ field }) => (
          <SegmentedField
            label="Dominant hand"
            options={HAND_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <LevelField
        control={control}
        name="selfLevel"
        hint="Your own rating, from beginner to elite. Your skill estimate starts from it."
      />
    </Column>
  );
}
