import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';

import {
  CATEGORY_LABELS,
  listCategoryTechniques,
  TECHNIQUE_CATEGORIES,
  useCatalog,
  type TechniqueCategory,
} from '@/features/catalog';
import { AppText, Button, Chip, ChipGrid, PushedScreen, Section, useGoBack } from '@/shared/ui';
import { toggleItem } from '@/shared/utils/collections';

import { SilentRoundsNotice } from '../components/SilentRoundsNotice';
import { useExclusions, type Exclusions } from '../hooks/useExclusions';

export function ExclusionsScreen(): ReactElement {
  const goBack = useGoBack();
  const exclusions = useExclusions();
  return (
    <PushedScreen
      title="Leave out"
      headerAction={
        exclusions.excludedIds.length > 0 && (
          <Button variant="text" label="Reset" onPress={() => exclusions.setExcludedIds([])} />
        )
      }
      footer={
        <>
          <SilentRoundsNotice />
          <Button label="Done" onPress={goBack} />
        </>
      }
    >
      <AppText variant="detail" color="textSecondary">
        What you mark is never called, alone or inside a combination.
      </AppText>
      {TECHNIQUE_CATEGORIES.map((category) => (
        <CategoryExclusions key={category} category={category} {...exclusions} />
      ))}
    </PushedScreen>
  );
}

type CategoryExclusionsProps = Exclusions & { category: TechniqueCategory };

function CategoryExclusions({
  category,
  excludedIds,
  setExcludedIds,
}: CategoryExclusionsProps): ReactElement {
  const techniques = listCategoryTechniques(useCatalog(), category);
  const categoryIds = techniques.map(({ id }) => id);
  const otherExcludedIds = excludedIds.filter((id) => !categoryIds.includes(id));
  const isWholeCategoryExcluded = categoryIds.every((id) => excludedIds.includes(id));
  const categoryName = CATEGORY_LABELS[category].plural;

  return (
    <Section
      title={categoryName}
      action={{
        label: `${isWholeCategoryExcluded ? 'Include' : 'Leave out'} ${categoryName.toLowerCase()}`,
        onPress: () =>
          setExcludedIds(
            isWholeCategoryExcluded ? otherExcludedIds : [...otherExcludedIds, ...categoryIds],
          ),
      }}
    >
      <ChipGrid>
        {techniques.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            icon={excludedIds.includes(id) ? Ban : undefined}
            isChecked={excludedIds.includes(id)}
            onPress={() => setExcludedIds(toggleItem(excludedIds, id))}
          />
        ))}
      </ChipGrid>
    </Section>
  );
}
