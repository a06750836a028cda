export const channelOf = (memberId: string) => `chat:${memberId}`;

/** Whoever types says so this often, and the other side shows it for this long. */
export const TYPING_EVERY_MS = 2_000;
export const TYPING_LASTS_MS = 5_000;

const NEWEST_IN_SIGHT_PX = 32;

/** Whether a thread that is scrolled this far back still shows its newest message, and so reads it. */
export const showsNewest = (scrolledBack: number) => scrolledBack < NEWEST_IN_SIGHT_PX;
