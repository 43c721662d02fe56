import { LOCATIONS, ROOM_NAMES, type Location, type Room } from './library';
import { removeInvisibleCharacters } from './text';

const ACCENT_OR_PUNCTUATION = /[\u0300-\u036F'‘’"“”.,!?-]/g;

function toSearchKey(text: string): string {
  return removeInvisibleCharacters(text.normalize('NFKD'))
    .toLowerCase()
    .replace(ACCENT_OR_PUNCTUATION, '');
}

const SEARCH_INDEX = LOCATIONS.map((location) => ({
  location,
  roomKey: toSearchKey(ROOM_NAMES[location.room]),
  nameKeys: [location.name, ...location.searchTerms].map(toSearchKey),
}));

/** Matches part of a name or synonym, its plural, or a whole room name. `room` null is any room. */
export function searchLocations(query: string, room: Room | null): Location[] {
  const queryKey = toSearchKey(query);
  const isMatch = (key: string) =>
    key.includes(queryKey) || queryKey === `${key}s` || queryKey === `${key}es`;
  return SEARCH_INDEX.filter(
    ({ location, roomKey, nameKeys }) =>
      (room === null || location.room === room) && (roomKey === queryKey || nameKeys.some(isMatch)),
  ).map(({ location }) => location);
}
