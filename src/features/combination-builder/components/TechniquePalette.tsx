import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { CategoryChips, useCatalog, type TechniqueCategory } from '@/features/catalog';
import { Chip, ChipGrid, Section } from '@/shared/ui';

export function TechniquePalette({
  onPick,
}: {
  onPick: (techniqueId: string) => void;
}): ReactElement {
  const catalog = useCatalog();
  const [category, setCategory] = useState<TechniqueCategory | null>(null);
  const techniques = [...catalog.techniques.values()].filter(
    (technique) => category === null || technique.category === category,
  );
  return (
    <Section title="Tap to add">
      <CategoryChips selectedCategory={category} onChange={setCategory} />
      <ChipGrid>
        {techniques.map(({ id, name }) => (
          <Chip key={id} label={name} icon={Plus} onPress={() => onPick(id)} />
        ))}
      </ChipGrid>
    </Section>
  );
}
