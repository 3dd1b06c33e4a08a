/** A phone runs one copy of the app, so the database is always free. See the web twin. */
export async function claimDatabase(): Promise<void> {}
