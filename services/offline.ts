/** Lets the web build start again without a connection. A phone app already holds all of itself. */
export async function keepForOffline(): Promise<void> {}
