import { useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPro } from '@/features/billing';
import { getLearnedTechniqueIds, getTechnique, useCatalog, useOpenEntry } from '@/features/catalog';
import {
  AppText,
  FigurePlayer,
  IconTile,
  LinkRow,
  NotFoundScreen,
  NumberBadge,
  PushedScreen,
  Row,
  RowCard,
  Section,
} from '@/shared/ui';
import { formatDate } from '@/shared/utils/dateFormat';
import { spacing } from '@/theme';

import { LevelActionButton } from '../components/LevelActionButton';
import { describeLevelRounds, LEVEL_LENGTH_TEXT } from '../domain/levelText';
import { useLevels } from '../queries/levelQueries';

export function LevelScreen(): ReactElement {
  const params = useLocalSearchParams<{ level: string }>();
  const catalog = useCatalog();
  const hasPro = useHasPro();
  const openEntry = useOpenEntry();
  const progress = useLevels().find(({ level }) => String(level) === params.level);
  if (!progress) return <NotFoundScreen subject="level" />;

  const technique = getTechnique(catalog, progress.techniqueId);
  const isTechniqueLocked = technique.isPro && !hasPro;
  const earlierNames = getLearnedTechniqueIds(progress.level - 1).map(
    (id) => getTechnique(catalog, id).name,
  );

  return (
    <PushedScreen
      title={`Level ${progress.level}`}
      footer={<LevelActionButton progress={progress} />}
    >
      <FigurePlayer techniqueIds={[technique.id]} size={190} />
      <View style={styles.introduction}>
        <AppText variant="overline" color="primaryText">
          {progress.completedAt === null
            ? 'New technique'
            : `Completed ${formatDate(progress.completedAt, 'full')}`}
        </AppText>
        <AppText variant="headline" role="heading">
          {technique.name}
        </AppText>
        {!isTechniqueLocked && <AppText>{technique.purpose}</AppText>}
      </View>
      <Section title="Drill plan" hint={LEVEL_LENGTH_TEXT}>
        <RowCard>
          {describeLevelRounds(technique.name, earlierNames).map((round, roundIndex) => (
            <Row key={round.title} {...round} leading={<NumberBadge value={roundIndex + 1} />} />
          ))}
        </RowCard>
      </Section>
      <RowCard>
        <LinkRow
          title="Steps and mistakes"
          subtitle="Read it in the Library"
          leading={<IconTile icon={BookOpen} />}
          isLocked={isTechniqueLocked}
          onPress={() => openEntry({ refType: 'technique', refId: technique.id })}
        />
      </RowCard>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs } });
