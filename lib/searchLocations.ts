import { LOCATIONS, ROOM_NAMES, type Location, type Room } from './library';

/** Drops case, accents, spaces and punctuation. */
function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F\u200B-\u200F\s'‘’"“”.,!?-]/g, '');
}

const SEARCH_INDEX = LOCATIONS.map((location) => ({
  location,
  keys: [location.name, ROOM_NAMES[location.room], ...location.searchTerms].map(toSearchKey),
}));

/** `room` null searches all rooms. A plural query also matches its singular. */
export function searchLocations(query: string, room: Room | null): Location[] {
  const queryKey = toSearchKey(query);
  return SEARCH_INDEX.filter(
    ({ location, keys }) =>
      (room === null || location.room === room) &&
      keys.some((key) => key.includes(queryKey) || `${key}s` === queryKey),
  ).map(({ location }) => location);
}
