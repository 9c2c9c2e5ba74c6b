import type { CatalogRepository } from '@/lib/catalog/database/catalogRepository';
import type { SearchArea } from '@/lib/catalog/database/searchQueries';
import type { ListedResource } from '@/lib/catalog/queryTypes';

import type { NameMatches } from './findNames';
import { listCapitalizedWords } from '../text/acronyms';

/** Enough to tell which organization has the most offices. */
const MAX_ACRONYM_MATCH_COUNT = 100;

/** Resolves with the offices of the largest organization that `acronym` stands for. */
export async function findAcronym(
  repository: CatalogRepository,
  acronym: string | null,
  area: SearchArea,
): Promise<NameMatches | null> {
  if (acronym === null) {
    return null;
  }

  const words = [{ text: acronym, forms: [acronym], prefixes: [] }];
  const items = await repository.listMatches({
    criteria: { text: { field: 'acronyms', words } },
    area,
    range: 'anywhere',
    limit: MAX_ACRONYM_MATCH_COUNT,
  });

  const upperCaseAcronym = acronym.toUpperCase();
  const itemsByOrganization = new Map<string, ListedResource[]>();
  for (const item of items) {
    const nameWords = listCapitalizedWords(item.resource.name.en);
    const organization = nameWords.includes(upperCaseAcronym)
      ? upperCaseAcronym
      : nameWords.slice(0, acronym.length).join(' ');
    itemsByOrganization.set(organization, [
      ...(itemsByOrganization.get(organization) ?? []),
      item,
    ]);
  }

  const organizations = [...itemsByOrganization.values()];
  const maxOfficeCount = Math.max(...organizations.map(({ length }) => length));
  const offices = organizations
    .filter(({ length }) => length === maxOfficeCount)
    .flat();
  return offices.length === 0 ? null : { kind: 'acronym', items: offices };
}
