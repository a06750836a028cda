import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from './language';

export const SESSION_WORDS = inDeviceLanguage(
  localized(
    {
      headline: 'Seu plano odontológico, sempre à mão',
      hint: 'Entre com seu CPF para ver a carteirinha, achar um dentista e pedir reembolso.',
      signIn: 'Entrar',
      signInAgain: 'Entrar de novo',
      firstAccess: 'Primeiro acesso ou esqueceu a senha? Comece por aqui também.',
      revoked: 'Seu acesso terminou. Entre de novo: o que você não enviou continua guardado.',
      notFinished: 'Não foi possível concluir a entrada. Tente de novo.',
      planNotFound: 'Plano não encontrado',
      planNotFoundHint:
        'Não há plano ligado a este CPF. Se a adesão é recente, ela pode não ter chegado ao cadastro. Fale com a gente.',
      callOmbudsman: (phone: string) => `Ouvidoria: ${phone}`,
      otherAccount: 'Entrar com outro CPF',
      signOut: 'Sair',
      signOutTitle: 'Sair deste aparelho?',
      signOutHint: 'A carteirinha sai deste aparelho. Para entrar de novo, você vai precisar de internet.',
      unsent: (count: number) =>
        count === 1
          ? '1 pedido ainda não enviado será apagado.'
          : `${count} pedidos ainda não enviados serão apagados.`,
    },
    {
      headline: 'Your dental plan, always at hand',
      hint: 'Sign in with your CPF to see your card, find a dentist and ask for a refund.',
      signIn: 'Sign in',
      signInAgain: 'Sign in again',
      firstAccess: 'First access, or forgot your password? Start here too.',
      revoked: 'Your sign-in has ended. Sign in again: anything you had not sent is still saved.',
      notFinished: 'Could not finish signing in. Try again.',
      planNotFound: 'Plan not found',
      planNotFoundHint:
        'No plan is linked to this CPF. If you joined recently, it may not be on file yet. Talk to us.',
      callOmbudsman: (phone) => `Ouvidoria: ${phone}`,
      otherAccount: 'Sign in with another CPF',
      signOut: 'Sign out',
      signOutTitle: 'Sign out of this device?',
      signOutHint: 'Your card leaves this device. You will need the internet to sign in again.',
      unsent: (count) => `${count} unsent ${count === 1 ? 'request' : 'requests'} will be deleted.`,
    },
  ),
);
