import * as fc from 'fast-check';

/** Generates a `Random` function whose values fast-check controls. */
export const randomArbitrary = fc
  .infiniteStream(fc.noBias(fc.nat(999)))
  .map((values) => () => values.next().value / 1000);
