/** Every query's key. */
export const KEYS = {
  queues: ['queue'],
  queue: (filter: object) => ['queue', filter],
  review: (id: string) => ['review', id],
  viewing: (id: string) => ['viewing', id],
  batches: ['batches'],
  batch: (number: number) => ['batch', number],
  file: (url: string) => ['file', url],
  members: (search: string) => ['members', search],
  member: (id: string) => ['member', id],
  treatments: (memberId: string) => ['treatments', memberId],
  inbox: ['inbox'],
  threads: ['thread'],
  thread: (channelId: string) => ['thread', channelId],
  accounts: ['accounts'],
  lastImport: ['lastImport'],
  audit: (search: string) => ['audit', search],
} as const;
