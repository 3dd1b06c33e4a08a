/** A release logs nothing, since an error's text may hold what the user entered. */
export function reportBug(error: unknown): void {
  // eslint-disable-next-line no-console
  if (__DEV__) console.error(error);
}
