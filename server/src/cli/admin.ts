import { problemText } from '@dental/domain/text/problems';
import { newStaffAccount, type StaffCredentials } from '@dental/domain/wire/staff';
import { COMMAND_LINE } from '../platform/callers';
import { createStaffAccount } from '../auth/accounts';
import { renewStaffCredentials } from '../auth/staffAccounts';
import { runTask } from './task';

function print({ account, password, totpUri }: StaffCredentials) {
  console.log(`E-mail:             ${account.email}
Password:           ${password}
Authenticator key:  ${new URL(totpUri).searchParams.get('secret')}
                    ${totpUri}

These are shown once. Add the key to an authenticator app, then sign in at /console.`);
}

export async function addAdministrator(email: string, name: string) {
  const { data, error } = newStaffAccount.safeParse({ email, name, role: 'admin' });
  if (error)
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()}: ${problemText(message, 'en')}`).join('\n'),
    );
  await runTask(async (context) => print(await createStaffAccount(context, data, COMMAND_LINE)));
}

export const resetStaff = (email: string) =>
  runTask(async (context) => {
    const credentials = await renewStaffCredentials(context, COMMAND_LINE, email);
    if (!credentials) throw new Error(`No member of staff has the e-mail ${email}.`);
    print(credentials);
  });
