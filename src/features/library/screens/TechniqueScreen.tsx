import { useLocalSearchParams } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasPro } from '@/features/billing';
import { CATEGORY_LABELS, getStepsCode, useCatalog, useOpenEntry } from '@/features/catalog';
import {
  AppIcon,
  AppText,
  FigurePlayer,
  LinkRow,
  NotFoundScreen,
  RowCard,
  Section,
} from '@/shared/ui';
import { spacing } from '@/theme';

import { EntryScreenLayout } from '../components/EntryScreenLayout';
import { InstructionSections } from '../components/InstructionSections';
import { MarkedList } from '../components/MarkedList';

const STRIKE_CATEGORIES = ['punch', 'kick', 'knee', 'elbow'];

export function TechniqueScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const catalog = useCatalog();
  const hasPro = useHasPro();
  const openEntry = useOpenEntry();
  const technique = catalog.techniques.get(id);
  if (!technique) return <NotFoundScreen subject="technique" />;

  const combinations = [...catalog.combinations.values()].filter(({ steps }) =>
    steps.some((step) => step.techniqueId === id),
  );
  const tags = [
    CATEGORY_LABELS[technique.category].singular,
    technique.thaiName,
    technique.code,
  ].filter(Boolean);

  return (
    <EntryScreenLayout entry={technique} refType="technique">
      <FigurePlayer techniqueIds={[technique.id]} />
      <View style={styles.purpose}>
        <AppText variant="overline" color="primaryText">
          {tags.join(' · ')}
        </AppText>
        <AppText>{technique.purpose}</AppText>
      </View>
      <InstructionSections
        instructions={technique}
        howToTitle={
          STRIKE_CATEGORIES.includes(technique.category) ? 'How to throw it' : 'How to do it'
        }
      />
      <MarkedList
        title="For the pad holder"
        items={[technique.padHolderTip]}
        renderMark={() => <AppIcon icon={Target} size={20} color="primaryText" />}
      />
      {combinations.length > 0 && (
        <Section title="In combinations">
          <RowCard>
            {combinations.map((combination) => (
              <LinkRow
                key={combination.id}
                title={combination.name}
                subtitle={getStepsCode(catalog, combination.steps)}
                isLocked={combination.isPro && !hasPro}
                onPress={() => openEntry({ refType: 'combination', refId: combination.id })}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </EntryScreenLayout>
  );
}

const styles = StyleSheet.create({ purpose: { gap: spacing.xs } });
