import { zodResolver } from '@hookform/resolvers/zod';
import type { ManagedClub } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { SubmitButton } from '../../../../components/form/SubmitButton';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import {
  applyGroup,
  createDefaultGroup,
  excludeTemplates,
  expandGroup,
  findOverlappingTemplates,
  groupTemplates,
  templateGroupSchema,
  type TemplateGroup,
} from '../../../../domain/manager/templateGroups';
import { formatTemplateGroup } from '../../../../format/managerLabels';
import { useEditorSubmission } from '../../../../hooks/useEditorSubmission';
import { useManagedClubActions } from '../../../../hooks/useManagedClubActions';
import { useTimeFormat } from '../../../../hooks/useTimeFormat';
import { useLeaveGuard } from '../../../../hooks/useUnsavedChanges';
import { useTabNavigation, type TabScreenProps } from '../../../../navigation/types';
import { useServices } from '../../../../services/ServicesContext';
import type { ConfirmOptions } from '../../../../services/types';
import { ManagedClubGate } from '../ManagedClubGate';
import { SlotPreviewCard } from './SlotPreviewCard';
import { TemplateFields } from './TemplateFields';

const TITLE = 'Slot Template';

const REMOVE_CONFIRMATION: ConfirmOptions = {
  title: 'Remove These Hours?',
  message: 'Players can no longer book these slots. Existing bookings are kept.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

function createReplaceConfirmation(overlapText: string): ConfirmOptions {
  return {
    title: 'Replace Overlapping Hours?',
    message: `These hours are removed in full, and their bookings are kept:\n${overlapText}`,
    confirmLabel: 'Replace',
    isDestructive: true,
  };
}

export function TemplateEditorScreen({ route }: TabScreenProps<'TemplateEditor'>): ReactNode {
  return (
    <ManagedClubGate title={TITLE}>
      {(club) => <TemplateEditor club={club} editedGroup={route.params?.group} />}
    </ManagedClubGate>
  );
}

type TemplateEditorProps = { club: ManagedClub; editedGroup: TemplateGroup | undefined };

function TemplateEditor({
  club: { courts, slotTemplates },
  editedGroup,
}: TemplateEditorProps): ReactNode {
  const navigation = useTabNavigation();
  const { dialogs } = useServices();
  const { formatClockTime } = useTimeFormat();
  const { updateTemplates } = useManagedClubActions();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateGroupSchema),
    defaultValues: editedGroup ?? createDefaultGroup(slotTemplates, courts),
  });
  const draft = useWatch({ control, compute: (values: TemplateGroup) => values });
  const { allowLeaving } = useLeaveGuard(formState.isDirty);
  const { error, submitAndClose } = useEditorSubmission('Hours Not Changed', () => {
    allowLeaving();
    navigation.goBack();
  });

  const editedTemplates = editedGroup ? expandGroup(editedGroup) : [];
  const overlappingTemplates = findOverlappingTemplates(
    excludeTemplates(slotTemplates, editedTemplates),
    draft,
  );
  const hasOverlap = overlappingTemplates.length > 0;
  const overlapText = groupTemplates(overlappingTemplates, courts)
    .map((group) => formatTemplateGroup(group, courts, formatClockTime))
    .map(({ title, subtitle }) => `${title} · ${subtitle}`)
    .join('\n');

  const saveGroup = handleSubmit(async (group) => {
    if (hasOverlap && !(await dialogs.confirm(createReplaceConfirmation(overlapText)))) return;
    const replacedTemplates = [...editedTemplates, ...overlappingTemplates];
    await submitAndClose(
      () => updateTemplates((templates) => applyGroup(templates, group, replacedTemplates)),
      'Hours saved.',
    );
  });

  async function removeGroup(): Promise<void> {
    if (!(await dialogs.confirm(REMOVE_CONFIRMATION))) return;
    await submitAndClose(
      () => updateTemplates((templates) => excludeTemplates(templates, editedTemplates)),
      'Hours removed.',
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={TITLE} />}
      footer={
        <SubmitButton
          label={hasOverlap ? 'Replace Hours' : 'Save Hours'}
          error={error}
          onPress={saveGroup}
        />
      }
    >
      <TemplateFields control={control} courts={courts} />
      {hasOverlap && (
        <Banner
          icon="swap-horizontal"
          message={`These hours overlap, and will replace:\n${overlapText}`}
        />
      )}
      <SlotPreviewCard hours={draft} />
      {editedGroup && <Button variant="danger" label="Remove Hours" onPress={removeGroup} />}
    </Screen>
  );
}
