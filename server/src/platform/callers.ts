/** Someone signed in with a CPF. `memberId` is null when no member has that CPF, or they left too long ago. */
export type Account = { kind: 'account'; id: string; cpf: string; memberId: string | null };

export type Staff = { kind: 'staff'; id: string; name: string; role: 'agent' | 'admin' };

export type Caller = Account | Staff;

/** Whom the audit log names for a change: a member of staff, or the command line. */
export type Author = Pick<Staff, 'id' | 'name'>;

export const COMMAND_LINE: Author = { id: 'command-line', name: 'dental-member' };
