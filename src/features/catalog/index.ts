export { CatalogFilters } from './components/CatalogFilters';
export { CategoryChips } from './components/CategoryChips';
export { NoSearchResults } from './components/NoSearchResults';
export * from './domain/catalog';
export {
  findEntry,
  getEntryKey,
  getEntrySteps,
  getTechnique,
  listCategoryTechniques,
  listCustomRecords,
  resolveCalloutGroup,
} from './domain/catalogLookup';
export { searchCatalog, type CatalogSearch } from './domain/catalogSearch';
export * from './domain/customRecords';
export { generateSequences } from './domain/generatedCombinations';
export * from './domain/levels';
export * from './domain/stepNames';
export {
  describeStyleImpact,
  matchCombinationEntries,
  matchGroupEntries,
} from './domain/styleImpact';
export { useOpenEntry } from './hooks/useOpenEntry';
export { useCatalog, useCatalogMutation } from './queries/catalogQueries';
export { readCatalog } from './repositories/catalogRepository';
export * from './repositories/customRecordRepository';
export { seedCatalog } from './repositories/seedCatalog';
