import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useToday } from '@/shared/hooks/useToday';
import {
  confirmDelete,
  EmptyState,
  IconButton,
  Section,
  TabScreen,
  useTabContentPadding,
} from '@/shared/ui';
import { spacing } from '@/theme';

import { HistoryOverview } from '../components/HistoryOverview';
import { SessionListItem } from '../components/SessionListItem';
import { DELETE_SESSION_MESSAGE, getPeriodLabel } from '../domain/historyText';
import type { Session } from '../domain/session';
import { useDeleteSession, useSessionList } from '../queries/historyQueries';

export function HistoryScreen(): ReactElement {
  const today = useToday();
  const contentPadding = useTabContentPadding();
  const { sessions, loadNextPage } = useSessionList();
  const deleteSession = useDeleteSession();

  function renderSession(session: Session, sessionIndex: number): ReactElement {
    const periodLabel = getPeriodLabel(session.localDate, today);
    const newerSession = sessions[sessionIndex - 1];
    const startsPeriod =
      !newerSession || getPeriodLabel(newerSession.localDate, today) !== periodLabel;
    return (
      <View>
        {startsPeriod && (
          <View style={styles.period}>
            <Section title={periodLabel} />
          </View>
        )}
        <SessionListItem
          session={session}
          onDelete={() =>
            void confirmDelete({
              subject: 'session',
              message: DELETE_SESSION_MESSAGE,
              onConfirm: () => deleteSession(session.id),
            })
          }
        />
      </View>
    );
  }

  return (
    <TabScreen
      title="History"
      isList
      headerAction={
        <IconButton
          icon={Trophy}
          label="Achievements"
          color="onPrimary"
          onPress={() => router.navigate('/achievements')}
        />
      }
    >
      <FlatList
        data={sessions}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderSession(item, index)}
        onEndReached={loadNextPage}
        initialNumToRender={5}
        contentContainerStyle={[styles.list, contentPadding]}
        ListHeaderComponent={sessions.length > 0 ? <HistoryOverview today={today} /> : undefined}
        ListEmptyComponent={
          <EmptyState
            illustration="guard"
            title="No sessions yet"
            message="Every round you train is counted here."
            action={{ label: 'Start a session', onPress: () => router.navigate('/setup') }}
          />
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md },
  period: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
