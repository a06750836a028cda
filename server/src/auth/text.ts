import { localized } from '@dental/domain/text/language';

export const CODE_DIGITS = 8;
export const CODE_LIFE_MINUTES = 15;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const LOGIN_WORDS = localized(
  {
    cpf: 'CPF',
    signIn: {
      title: 'Acesse seu plano',
      hint: 'Use seu CPF e a senha que você criou.',
      password: 'Senha',
      submit: 'Entrar',
      firstAccess: 'Primeiro acesso',
      forgot: 'Esqueci minha senha',
    },
    askCode: {
      title: 'Receba um código',
      hint: 'No primeiro acesso, ou se esqueceu a senha, enviamos um código ao e-mail do seu cadastro.',
      submit: 'Enviar código',
      haveCode: 'Já tenho um código',
    },
    setPassword: {
      title: 'Crie sua senha',
      hint: `Digite o código que você recebeu. Ele vale por ${CODE_LIFE_MINUTES} minutos.`,
      sent: `Se este CPF tem um e-mail próprio no cadastro, o código foi enviado. Ele vale por ${CODE_LIFE_MINUTES} minutos. Veja também a caixa de spam.`,
      code: 'Código',
      codeHint: `${CODE_DIGITS} dígitos.`,
      password: 'Nova senha',
      passwordHint: `De ${MIN_PASSWORD_LENGTH} a ${MAX_PASSWORD_LENGTH} caracteres. Salvar encerra seus outros acessos.`,
      submit: 'Salvar e entrar',
      askAgain: 'Pedir outro código',
    },
    deadEnd: {
      title: 'Não foi possível continuar',
      hint: 'Feche esta página e tente entrar de novo pelo aplicativo.',
    },
    reveal: 'Mostrar o que digitei',
    back: 'Voltar',
    noAddress: 'Sem e-mail próprio no cadastro? Ligue e peça um código:',
    help: 'Precisa de ajuda? Ligue:',
    demo: 'Demonstração com dados fictícios.',
    mail: (insurer: string, code: string) => ({
      subject: `Seu código de acesso: ${insurer}`,
      text: `Seu código é ${code}\n\nDigite-o no aplicativo para criar sua senha. Ele vale por ${CODE_LIFE_MINUTES} minutos, uma única vez.\n\nNão o informe a ninguém. Se você não o pediu, ignore esta mensagem: nada mudou na sua conta.\n\n${insurer}`,
    }),
  },
  {
    cpf: 'CPF',
    signIn: {
      title: 'Open your plan',
      hint: 'Use your CPF and the password you created.',
      password: 'Password',
      submit: 'Sign in',
      firstAccess: 'First access',
      forgot: 'Forgot my password',
    },
    askCode: {
      title: 'Get a code',
      hint: 'For first access, or a forgotten password, we send a code to the e-mail on file.',
      submit: 'Send code',
      haveCode: 'I already have a code',
    },
    setPassword: {
      title: 'Create your password',
      hint: `Type the code you were given. It lasts ${CODE_LIFE_MINUTES} minutes.`,
      sent: `If this CPF has its own e-mail on file, the code is on its way. It lasts ${CODE_LIFE_MINUTES} minutes. Check your spam folder too.`,
      code: 'Code',
      codeHint: `${CODE_DIGITS} digits.`,
      password: 'New password',
      passwordHint: `${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters. Saving signs you out everywhere else.`,
      submit: 'Save and sign in',
      askAgain: 'Ask for another code',
    },
    deadEnd: { title: 'Unable to continue', hint: 'Close this page and sign in again from the app.' },
    reveal: 'Show what I typed',
    back: 'Back',
    noAddress: 'No e-mail of your own on file? Call and ask for a code:',
    help: 'Need help? Call:',
    demo: 'A demo with made-up records.',
    mail: (insurer: string, code: string) => ({
      subject: `Your access code: ${insurer}`,
      text: `Your code is ${code}\n\nType it in the app to create your password. It lasts ${CODE_LIFE_MINUTES} minutes and works once.\n\nGive it to no one. If you did not ask for it, ignore this message: nothing changed in your account.\n\n${insurer}`,
    }),
  },
);
