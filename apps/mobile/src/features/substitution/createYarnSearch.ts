import { type CatalogYarn, getYarnName } from '@crochet/calculators';
import { createSearchMatcher, foldSearchText } from '@crochet/contracts';

/** Labels write "and" as "&" or "'n". */
const FILLER_WORD = / (?:and|yarns?)\b/gi;

/** Returns a function that finds yarns by name. Spaces in a name are optional, as in "redheart". */
export function createYarnSearch(catalog: readonly CatalogYarn[]): (query: string) => CatalogYarn[] {
  const entries = catalog.map((yarn) => ({ yarn, searchText: foldSearchText(getYarnName(yarn)) }));
  return (query) => {
    const matchesQuery = createSearchMatcher(query.replace(FILLER_WORD, ''));
    const exactMatches = entries.filter(({ searchText }) => matchesQuery(searchText));
    const matches =
      exactMatches.length > 0
        ? exactMatches
        : entries.filter(({ searchText }) => matchesQuery(searchText.replaceAll(' ', '')));
    return matches.map(({ yarn }) => yarn);
  };
}
