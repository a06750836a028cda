import { authorizeQuery } from '@dental/domain/wire/session';
import type { z } from 'zod';
import type { Config } from '../../platform/config';
import { askForCode, setPassword } from '../firstAccess';
import { refuseWeakPassword } from '../passwords';
import { mayReturnTo } from '../redirects';
import { signInMember } from '../session';
import { LOGIN_WORDS } from '../text';
import { sealTicket } from '../tickets';
import { codeField, cpfField, form, passwordField } from './fields';
import { askCodeForm, setPasswordForm, signInForm } from './forms';
import { layout } from './layout';
import { pageQuery, urlOf, type HostedPage } from './visit';

export const loginQuery = (config: Config) =>
  authorizeQuery.extend(pageQuery.shape).refine(({ redirectUri }) => mayReturnTo(config, redirectUri));

type LoginPage = HostedPage<z.infer<ReturnType<typeof loginQuery>>>;

const signInPage: LoginPage = {
  name: 'signIn',
  summary: 'The login page',
  show(visit) {
    const words = LOGIN_WORDS[visit.language].signIn;
    const body = form('signIn', visit, {
      submit: words.submit,
      fields: [cpfField(visit), passwordField(visit, 'current-password')],
      links: [
        ['askCode', words.firstAccess],
        ['askCode', words.forgot],
      ],
    });
    const stuck = visit.failure?.code === 'wrong_login' ? words.stuck : undefined;
    return layout(visit, { ...words, body, stuck });
  },
  submit: async (context, { query, address }, body) =>
    signInMember(context, { ...signInForm.parse(body), address }, query),
};

const askCodePage: LoginPage = {
  name: 'askCode',
  summary: 'The page that mails a code',
  show(visit) {
    const { askCode: words, back } = LOGIN_WORDS[visit.language];
    const body = form('askCode', visit, {
      submit: words.submit,
      fields: [cpfField(visit)],
      links: [
        ['setPassword', words.haveCode],
        ['signIn', back],
      ],
    });
    return layout(visit, { ...words, body });
  },
  async submit(context, visit, body) {
    const { cpf } = askCodeForm.parse(body);
    await askForCode(context, cpf, visit.address, visit.language);
    return urlOf('setPassword', visit, await sealTicket(context, { cpf }));
  },
};

const setPasswordPage: LoginPage = {
  name: 'setPassword',
  summary: 'The page that sets a password',
  show(visit) {
    const { setPassword: words, askAgain, back } = LOGIN_WORDS[visit.language];
    const body = form('setPassword', visit, {
      submit: words.submit,
      fields: [cpfField(visit), codeField(visit), passwordField(visit, 'new-password')],
      links: [
        ['askCode', askAgain],
        ['signIn', back],
      ],
    });
    return layout(visit, { ...words, hint: visit.ticket ? words.sent : words.hint, body });
  },
  async submit(context, { query, address }, body) {
    const typed = { ...setPasswordForm.parse(body), address };
    await refuseWeakPassword(typed.password);
    await setPassword(context, typed);
    return signInMember(context, typed, query);
  },
};

export const LOGIN_PAGES = [signInPage, askCodePage, setPasswordPage];
