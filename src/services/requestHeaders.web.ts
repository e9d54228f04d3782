/** A browser names itself, and any other header would need the host's CORS consent. */
export const REQUEST_HEADERS: Record<string, string> = {};
