import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/ui';

import { searchCatalog, type CatalogSearch } from '../domain/catalogSearch';
import { useCatalog } from '../queries/catalogQueries';

type NoSearchResultsProps = { search: CatalogSearch; onChange: (search: CatalogSearch) => void };

/** Offers the other list when the search matches there, and otherwise clears the search. */
export function NoSearchResults({ search, onChange }: NoSearchResultsProps): ReactElement {
  const otherSearch: CatalogSearch = {
    ...search,
    refType: search.refType === 'technique' ? 'combination' : 'technique',
  };
  const hasOtherMatches = searchCatalog(useCatalog(), otherSearch).length > 0;
  return (
    <EmptyState
      illustration={SearchX}
      title={`No ${search.refType}s found`}
      message={
        hasOtherMatches
          ? `Your search matches in ${otherSearch.refType}s.`
          : 'Try a name, a Thai name or a code such as 1-2.'
      }
      action={
        hasOtherMatches
          ? { label: `Show ${otherSearch.refType}s`, onPress: () => onChange(otherSearch) }
          : {
              label: 'Show everything',
              onPress: () => onChange({ ...search, query: '', category: null }),
            }
      }
    />
  );
}
