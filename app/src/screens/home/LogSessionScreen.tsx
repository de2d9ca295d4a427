import { zodResolver } from '@hookform/resolvers/zod';
import { orderBy } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { RemoveSessionButton } from '../../components/progress/RemoveSessionButton';
import { XpEventRow } from '../../components/progress/XpEventRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { VirtualList } from '../../components/ScrollArea';
import { SectionHeading } from '../../components/SectionHeading';
import { TipCard } from '../../components/TipCard';
import { useShowToast } from '../../components/Toast';
import { createSessionFormSchema, type SessionFormValues } from '../../domain/progress/sessionForm';
import { createLoggedSession } from '../../domain/progress/sessions';
import { createSessionEvent, XP_POINTS } from '../../domain/progress/xp';
import { formatXpGain, XP_SOURCE_LABELS } from '../../format/progressLabels';
import { useToday } from '../../hooks/useClock';
import { useCloseEditor } from '../../hooks/useCloseEditor';
import type { TabScreenProps } from '../../navigation/types';
import { useRecords, useStores } from '../../stores/StoresContext';
import { spacing } from '../../theme/tokens';
import { SessionFields } from './SessionFields';

export function LogSessionScreen({ route }: TabScreenProps<'LogSession'>): ReactNode {
  const stores = useStores();
  const showToast = useShowToast();
  const today = useToday();
  const sessions = useRecords('session');
  const sortedSessions = useMemo(() => orderBy(sessions, ['date', 'kind'], ['desc']), [sessions]);
  const { control, formState, handleSubmit } = useForm<SessionFormValues>({
    resolver: zodResolver(createSessionFormSchema(sessions, today)),
    defaultValues: { kind: 'training', date: route.params?.date ?? today },
  });
  const closeEditor = useCloseEditor(formState.isDirty);

  function logSession({ kind, date }: SessionFormValues): void {
    stores.session.save(createLoggedSession(kind, date));
    showToast({ message: `${XP_SOURCE_LABELS[kind]} logged · ${formatXpGain(XP_POINTS[kind])}` });
    closeEditor();
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Log Session" />}
      footer={<Button label="Save Session" onPress={handleSubmit(logSession)} />}
    >
      <VirtualList
        data={sortedSessions}
        ListHeaderComponent={
          <Column gap={spacing.md}>
            <SessionFields control={control} />
            {sessions.length > 0 && <SectionHeading title="Logged Sessions" />}
          </Column>
        }
        ListEmptyComponent={
          <TipCard
            icon="flame-outline"
            title="Rest Days Count Too"
            message="Any session keeps your streak going. Completed matches are added for you."
          />
        }
        renderItem={({ item: session }) => (
          <RowGroup>
            <XpEventRow
              event={createSessionEvent(session)}
              trailing={<RemoveSessionButton sessionId={session.id} />}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
