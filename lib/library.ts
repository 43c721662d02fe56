import locationData from '../assets/data/locations.json';
import riddleData from '../assets/data/riddles.json';

export const ROOMS = ['kitchen', 'livingRoom', 'bedroom', 'bathroom', 'hall', 'outdoors'] as const;
export const AGE_RANGES = ['3-4', '5-6', '7-9', '10+'] as const;

export type Room = (typeof ROOMS)[number];
export type AgeRange = (typeof AGE_RANGES)[number];

export interface Location {
  id: string;
  name: string;
  room: Room;
  premium: boolean;
  riddleIds: string[];
  searchTerms: string[];
  placementInstruction: string;
}

export interface LibraryRiddle {
  id: string;
  locationId: string;
  text: string;
  hint: string;
  free: boolean;
  /** Null for a Classic riddle. */
  ageRange: AgeRange | null;
}

export const ROOM_NAMES: Record<Room, string> = {
  kitchen: 'Kitchen',
  livingRoom: 'Living room',
  bedroom: 'Bedroom',
  bathroom: 'Bathroom',
  hall: 'Hall',
  outdoors: 'Outdoors',
};

export const LOCATIONS = locationData as Location[];
export const RIDDLES = riddleData as LibraryRiddle[];
export const CLASSIC_RIDDLES = RIDDLES.filter((riddle) => riddle.free);

export function findLocation(locationId: string | null): Location | undefined {
  return LOCATIONS.find((location) => location.id === locationId);
}

/** Includes the location's Classic riddle, when it has one. */
export function getLocationRiddles(locationId: string): LibraryRiddle[] {
  return RIDDLES.filter((riddle) => riddle.locationId === locationId);
}

export function hasClassicRiddle(location: Location): boolean {
  return CLASSIC_RIDDLES.some((riddle) => riddle.locationId === location.id);
}

export function isRiddleAvailable(riddle: LibraryRiddle, isPremium: boolean): boolean {
  return riddle.free || isPremium;
}

export function formatAgeRange(ageRange: AgeRange): string {
  return ageRange.replace('-', '–');
}

export function isLocationLocked(location: Location, isPremium: boolean): boolean {
  return location.premium && !isPremium;
}
