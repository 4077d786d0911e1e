import techniques from '@/features/catalog/content/techniques.json';
import { hasPoses } from '@/shared/ui/figure';

test('every built-in technique has poses', () => {
  const idsWithoutPoses = techniques.map(({ id }) => id).filter((id) => !hasPoses(id));
  expect(idsWithoutPoses).toEqual([]);
});
