import type { Group } from '@/api/generated';

/** More chips than this would push the check-in buttons out of view, so a search narrows them. */
export const MAX_OFFERED_GROUP_COUNT = 6;

function foldForSearch(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').trim().toLowerCase();
}

/** Returns the first groups whose name contains `query`, then the rest of the chosen ones. */
export function listOfferedGroups(groups: Group[], query: string, chosenIds: string[]) {
  const foldedQuery = foldForSearch(query);
  const matches = groups.filter(({ name }) => foldForSearch(name).includes(foldedQuery));
  const firstMatches = matches.slice(0, MAX_OFFERED_GROUP_COUNT);
  const otherChosenGroups = groups.filter(
    (group) => chosenIds.includes(group.id) && !firstMatches.includes(group),
  );
  const offeredGroups = [...firstMatches, ...otherChosenGroups];
  const omittedCount = matches.filter((group) => !offeredGroups.includes(group)).length;
  return { offeredGroups, matchCount: matches.length, omittedCount };
}
