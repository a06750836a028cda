/** Every query's key. Its first word is its subject, which decides what is kept offline and what is read again. */
export const KEYS = {
  insurer: ['insurer'],
  membership: ['membership'],
  codeAddress: (contactEmail: string | null) => ['codeAddress', contactEmail],
  coverage: ['coverage'],
  usage: (memberId: string) => ['usage', memberId],
  requests: {
    all: ['requests'],
    list: (...scope: unknown[]) => ['requests', 'list', ...scope],
    details: ['requests', 'detail'],
    detail: (id: string) => ['requests', 'detail', id],
  },
  treatments: (memberId: string) => ['treatments', 'list', memberId],
  notifications: ['notifications'],
  glossary: ['glossary'],
  network: {
    all: ['network'],
    search: (filters: object) => ['network', 'search', filters],
    specialties: ['network', 'specialties'],
    provider: (id: string) => ['network', 'provider', id],
  },
  chat: ['chat'],
  file: (...source: string[]) => ['file', ...source],
  payout: (id: string) => ['payout', id],
} as const;
