import { router, useLocalSearchParams } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  ConfigDetailsCard,
  formatStyleNames,
  keepExclusions,
  useLastConfig,
  useStartSession,
} from '@/features/session-setup';
import { AppText, Button, DeleteButton, NotFoundScreen, PushedScreen, Section } from '@/shared/ui';
import { formatDate } from '@/shared/utils/dateFormat';

import { SessionReviewFields } from '../components/SessionReviewFields';
import { SessionStats } from '../components/SessionStats';
import { DELETE_SESSION_MESSAGE } from '../domain/historyText';
import type { Session } from '../domain/session';
import { useSessionReviewForm } from '../hooks/useSessionReviewForm';
import { useDeleteSession, useSession } from '../queries/historyQueries';

export function SessionDetailScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  // Kept from the first render, so a deleted session stays visible while the screen closes.
  const [session] = useState(useSession(sessionId));
  return session ? <SessionDetail session={session} /> : <NotFoundScreen subject="session" />;
}

function SessionDetail({ session }: { session: Session }): ReactElement {
  const { control, isDirty, save, leaveScreen } = useSessionReviewForm(session, router.back);
  const deleteSession = useDeleteSession();
  const startSession = useStartSession();
  const lastConfig = useLastConfig();

  return (
    <PushedScreen
      title={`${formatDate(session.localDate, 'full')}, ${formatDate(session.startedAt, 'time')}`}
      headerAction={
        <DeleteButton
          subject="session"
          message={DELETE_SESSION_MESSAGE}
          onConfirm={() => deleteSession(session.id, () => leaveScreen(router.back))}
        />
      }
      footer={
        isDirty ? (
          <Button label="Save" onPress={save} />
        ) : (
          <Button
            label="Repeat this session"
            icon={Play}
            onPress={() => void startSession(keepExclusions(session.config, lastConfig))}
          />
        )
      }
    >
      <View>
        <AppText variant="overline" color="primaryText">
          {session.status === 'completed' ? 'Completed' : 'Ended early'}
        </AppText>
        <AppText variant="headline">{formatStyleNames(session.styleNames)}</AppText>
      </View>
      <SessionStats session={session} />
      <Section title="Setup">
        <ConfigDetailsCard config={session.config} styleNames={session.styleNames} />
      </Section>
      <SessionReviewFields control={control} />
    </PushedScreen>
  );
}
