/** A fixed seed makes every run of a property test generate the same cases. */
export const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 200 };
