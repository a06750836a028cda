import { localized } from '@dental/domain/text/language';
import { inBrowserLanguage } from './language';

export const SESSION_WORDS = inBrowserLanguage(
  localized(
    {
      hint: 'Entre com a sua conta de trabalho.',
      email: 'E-mail',
      password: 'Senha',
      totp: 'Código do autenticador',
      totpHint: 'Os 6 dígitos do seu aplicativo autenticador.',
      signIn: 'Entrar',
      signOut: 'Sair',
      ended: 'Sua sessão terminou. Entre de novo para continuar de onde parou.',
      role: { agent: 'Atendente', admin: 'Administrador' },
    },
    {
      hint: 'Use your work account.',
      email: 'E-mail',
      password: 'Password',
      totp: 'Authenticator code',
      totpHint: 'The 6 digits in your authenticator app.',
      signIn: 'Sign in',
      signOut: 'Sign out',
      ended: 'Your session ended. Sign in again to carry on where you were.',
      role: { agent: 'Agent', admin: 'Administrator' },
    },
  ),
);
