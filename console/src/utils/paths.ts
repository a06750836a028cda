// A record's page in the console and its route under `/staff` have the same path.
export const requestPath = (id: string) => `/requests/${encodeURIComponent(id)}`;
export const batchPath = (number: number) => `/batches/${number}`;
export const memberPath = (id: string) => `/members/${encodeURIComponent(id)}`;
export const chatPath = (memberId: string) => `/chats/${encodeURIComponent(memberId)}`;
