import { localized } from '@dental/domain/text/language';

export const CODE_DIGITS = 8;
export const CODE_LIFE_MINUTES = 15;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const LOGIN_WORDS = localized(
  {
    cpf: 'CPF',
    password: { label: 'Senha' },
    newPassword: {
      label: 'Nova senha',
      hint: `De ${MIN_PASSWORD_LENGTH} a ${MAX_PASSWORD_LENGTH} caracteres. Salvar encerra seus outros acessos.`,
    },
    code: { label: 'Código', hint: `${CODE_DIGITS} dígitos.` },
    signIn: {
      title: 'Acesse seu plano',
      hint: 'Use seu CPF e a senha que você criou.',
      submit: 'Entrar',
      firstAccess: 'Primeiro acesso',
      forgot: 'Esqueci minha senha',
      stuck: {
        title: 'Não consegue entrar?',
        causes: 'Se a adesão é recente, seu plano pode ainda não estar no cadastro. Fale com a gente.',
      },
    },
    askCode: {
      title: 'Receba um código',
      hint: 'No primeiro acesso, ou se esqueceu a senha, enviamos um código ao e-mail do seu cadastro.',
      submit: 'Enviar código',
      haveCode: 'Já tenho um código',
      callHint: 'Sem e-mail próprio no cadastro? Ligue e peça um código:',
    },
    setPassword: {
      title: 'Crie sua senha',
      hint: `Digite o código que você recebeu. Ele vale por ${CODE_LIFE_MINUTES} minutos.`,
      sent: `Se este CPF já tem plano e e-mail próprio no cadastro, o código foi enviado. Ele vale por ${CODE_LIFE_MINUTES} minutos. Veja também a caixa de spam.`,
      submit: 'Salvar e entrar',
      stuck: {
        title: 'O código não chegou?',
        causes:
          'Se a adesão é recente, seu plano pode ainda não estar no cadastro. Um e-mail compartilhado ou não confirmado também não recebe códigos. Fale com a gente.',
      },
    },
    confirmEmail: {
      title: 'Confirme seu e-mail',
      hint: 'Digite sua senha, e enviamos um código ao e-mail do seu perfil. Use um e-mail só seu: quem o lê pode trocar sua senha.',
      submit: 'Enviar código',
      callHint: 'Esqueceu a senha? Ligue e peça um código:',
    },
    confirmCode: {
      title: 'Veja seu e-mail',
      sentTo: (email: string) =>
        `Enviamos um código para ${email}. Ele vale por ${CODE_LIFE_MINUTES} minutos. Veja também a caixa de spam.`,
      expired: 'O código venceu. Peça outro.',
      submit: 'Confirmar e-mail',
    },
    confirmed: {
      title: 'E-mail confirmado',
      hint: 'Seus códigos de acesso agora vão para ele. Feche esta página para voltar ao aplicativo.',
    },
    deadEnd: {
      title: 'Não foi possível continuar',
      hint: 'Feche esta página e tente entrar de novo pelo aplicativo.',
    },
    reveal: 'Mostrar o que digitei',
    back: 'Voltar',
    askAgain: 'Pedir outro código',
    service: 'Atendimento:',
    ombudsman: 'Ouvidoria:',
    help: 'Precisa de ajuda? Ligue:',
    demo: 'Demonstração com dados fictícios.',
  },
  {
    cpf: 'CPF',
    password: { label: 'Password' },
    newPassword: {
      label: 'New password',
      hint: `${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters. Saving signs you out everywhere else.`,
    },
    code: { label: 'Code', hint: `${CODE_DIGITS} digits.` },
    signIn: {
      title: 'Open your plan',
      hint: 'Use your CPF and the password you created.',
      submit: 'Sign in',
      firstAccess: 'First access',
      forgot: 'Forgot my password',
      stuck: {
        title: 'Cannot get in?',
        causes: 'If you joined recently, your plan may not be on file yet. Talk to us.',
      },
    },
    askCode: {
      title: 'Get a code',
      hint: 'For first access, or a forgotten password, we send a code to the e-mail on file.',
      submit: 'Send code',
      haveCode: 'I already have a code',
      callHint: 'No e-mail of your own on file? Call and ask for a code:',
    },
    setPassword: {
      title: 'Create your password',
      hint: `Type the code you were given. It lasts ${CODE_LIFE_MINUTES} minutes.`,
      sent: `If this CPF already has a plan and its own e-mail on file, the code is on its way. It lasts ${CODE_LIFE_MINUTES} minutes. Check your spam folder too.`,
      submit: 'Save and sign in',
      stuck: {
        title: 'No code came?',
        causes:
          'If you joined recently, your plan may not be on file yet. A shared or unconfirmed e-mail gets no codes either. Talk to us.',
      },
    },
    confirmEmail: {
      title: 'Confirm your e-mail',
      hint: 'Give your password, and we send a code to the e-mail in your profile. Use one that is yours alone: whoever reads it can change your password.',
      submit: 'Send code',
      callHint: 'Forgot your password? Call and ask for a code:',
    },
    confirmCode: {
      title: 'Check your e-mail',
      sentTo: (email) =>
        `We sent a code to ${email}. It lasts ${CODE_LIFE_MINUTES} minutes. Check your spam folder too.`,
      expired: 'The code has expired. Ask for another.',
      submit: 'Confirm e-mail',
    },
    confirmed: {
      title: 'E-mail confirmed',
      hint: 'Your sign-in codes now go to it. Close this page to return to the app.',
    },
    deadEnd: { title: 'Unable to continue', hint: 'Close this page and sign in again from the app.' },
    reveal: 'Show what I typed',
    back: 'Back',
    askAgain: 'Ask for another code',
    service: 'Support:',
    ombudsman: 'Ouvidoria:',
    help: 'Need help? Call:',
    demo: 'A demo with made-up records.',
  },
);
