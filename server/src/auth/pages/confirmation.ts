import { askToConfirm, confirmAddress } from '../emailConfirmation';
import { LOGIN_WORDS } from '../text';
import { codeField, cpfField, form, passwordField } from './fields';
import { codeForm, signInForm } from './forms';
import { layout } from './layout';
import { urlOf, type HostedPage } from './visit';

const passwordPage: HostedPage = {
  name: 'confirmEmail',
  summary: 'The page that takes the password and mails a code to the contact address',
  show(visit) {
    const words = LOGIN_WORDS[visit.language].confirmEmail;
    const fields = [cpfField(visit), passwordField(visit, 'current-password')];
    return layout(visit, { ...words, body: form('confirmEmail', visit, { submit: words.submit, fields }) });
  },
  async submit(context, visit, body) {
    const credentials = { ...signInForm.parse(body), address: visit.address };
    return urlOf('confirmCode', visit, await askToConfirm(context, credentials, visit.language));
  },
};

const codePage: HostedPage = {
  name: 'confirmCode',
  summary: 'The page that trusts the contact address with sign-in codes',
  show(visit) {
    const { confirmCode: words, askAgain } = LOGIN_WORDS[visit.language];
    const body = form('confirmCode', visit, {
      submit: words.submit,
      fields: [codeField(visit)],
      links: [['confirmEmail', askAgain]],
    });
    const email = visit.ticket?.email;
    return layout(visit, { title: words.title, hint: email ? words.sentTo(email) : words.expired, body });
  },
  async submit(context, visit, body) {
    const { ticket, address, language } = visit;
    await confirmAddress(context, { ...codeForm.parse(body), ticket, address }, language);
    return urlOf('confirmed', visit);
  },
};

const donePage: HostedPage = {
  name: 'confirmed',
  summary: 'The page that ends a confirmation',
  show: (visit) => layout(visit, LOGIN_WORDS[visit.language].confirmed),
};

export const CONFIRMATION_PAGES = [passwordPage, codePage, donePage];
