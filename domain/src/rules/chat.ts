export const channelOf = (memberId: string) => `chat:${memberId}`;

/** Whoever types says so this often, and the other side shows it for this long. */
export const TYPING_EVERY_MS = 2_000;
export const TYPING_LASTS_MS = 5_000;
