/** The app has no links, so every incoming URL is ignored and none can skip the gate. */
export function redirectSystemPath(): null {
  return null;
}
