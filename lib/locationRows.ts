import { ROOMS, type Location, type Room } from './library';

export interface LocationRow {
  key: string;
  /** Set on the first row of each room. */
  headingRoom: Room | null;
  locations: Location[];
}

/** Splits `locations` into the rows of a grid in which each room starts a new row. */
export function toLocationRows(locations: Location[], columnCount: number): LocationRow[] {
  return ROOMS.flatMap((room) => {
    const roomLocations = locations.filter((location) => location.room === room);
    return Array.from({ length: Math.ceil(roomLocations.length / columnCount) }, (_, rowIndex) => ({
      key: `${room}-${rowIndex}`,
      headingRoom: rowIndex === 0 ? room : null,
      locations: roomLocations.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    }));
  });
}
