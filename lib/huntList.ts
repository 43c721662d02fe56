import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';

import type { Hunt } from './hunt';
import { countFoundEggs, findLastFoundEgg } from './huntProgress';
import { formatCount } from './text';

const SUGGESTED_NAME = 'Easter egg hunt';

/** Hunts in progress come first, then the most recently changed. */
export function sortHunts(hunts: Hunt[]): Hunt[] {
  const getRank = (hunt: Hunt) => (hunt.status === 'in_progress' ? 0 : 1);
  return [...hunts].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

export function suggestHuntName(hunts: Hunt[]): string {
  const usedNames = new Set(hunts.map((hunt) => hunt.name));
  let name = SUGGESTED_NAME;
  for (let suffix = 2; usedNames.has(name); suffix += 1) name = `${SUGGESTED_NAME} ${suffix}`;
  return name;
}

export function formatDay(timestamp: string, now: Date): string {
  if (isSameDay(timestamp, now)) return 'today';
  if (isSameDay(timestamp, subDays(now, 1))) return 'yesterday';
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMMM' : 'd MMM yyyy');
}

export function formatHuntSummary(hunt: Hunt, now: Date): string {
  const eggCount = formatCount(hunt.eggs.length, 'egg');
  switch (hunt.status) {
    case 'draft':
      return 'No eggs yet';
    case 'ready':
      return `${eggCount} · edited ${formatDay(hunt.updatedAt, now)}`;
    case 'in_progress':
      return `${countFoundEggs(hunt)} of ${eggCount} found`;
    case 'finished': {
      const playedAt = findLastFoundEgg(hunt)?.foundAt ?? hunt.updatedAt;
      return `${eggCount} · played ${formatDay(playedAt, now)}`;
    }
  }
}
