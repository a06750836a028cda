import { localized } from '@dental/domain/text/language';
import { CODE_LIFE_MINUTES } from './text';

export const MAIL_WORDS = localized(
  {
    accessCode: (insurer: string, code: string) => ({
      subject: `Seu código de acesso: ${insurer}`,
      text: `Seu código é ${code}\n\nDigite-o no aplicativo para criar sua senha. Ele vale por ${CODE_LIFE_MINUTES} minutos, uma única vez.\n\nNão o informe a ninguém. Se você não o pediu, ignore esta mensagem: nada mudou na sua conta.\n\n${insurer}`,
    }),
    confirmation: (insurer: string, code: string) => ({
      subject: `Confirme seu e-mail: ${insurer}`,
      text: `Seu código é ${code}\n\nDigite-o na página em que você informou sua senha, para receber seus códigos de acesso neste e-mail. Ele vale por ${CODE_LIFE_MINUTES} minutos, uma única vez.\n\nNão o informe a ninguém. Se você não o pediu, ignore esta mensagem.\n\n${insurer}`,
    }),
  },
  {
    accessCode: (insurer, code) => ({
      subject: `Your access code: ${insurer}`,
      text: `Your code is ${code}\n\nType it in the app to create your password. It lasts ${CODE_LIFE_MINUTES} minutes and works once.\n\nGive it to no one. If you did not ask for it, ignore this message: nothing changed in your account.\n\n${insurer}`,
    }),
    confirmation: (insurer, code) => ({
      subject: `Confirm your e-mail: ${insurer}`,
      text: `Your code is ${code}\n\nType it on the page where you gave your password, to get your sign-in codes at this address. It lasts ${CODE_LIFE_MINUTES} minutes and works once.\n\nGive it to no one. If you did not ask for it, ignore this message.\n\n${insurer}`,
    }),
  },
);
