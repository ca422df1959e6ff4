import type * as en from '../en';

export const signIn: typeof en.signIn = {
  tagline: 'A primeira conta com cartão, para aprender sobre dinheiro em família.',
  guardian: 'Sou responsável',
  guardianDetail: 'Entre com o e-mail cadastrado no banco',
  child: 'Sou criança',
  childDetail: 'Leia o código no celular do seu responsável',
  farewells: {
    everywhere: 'Você saiu de todos os seus aparelhos.',
    elsewhere: {
      guardian: 'Seu acesso foi encerrado de outro lugar ou venceu',
      child: 'Seu responsável desconectou você deste aparelho',
    },
    wrongPins: { guardian: 'Você saiu depois de muitos PINs errados', child: 'Foram muitos PINs errados' },
    noPin: { guardian: 'Você saiu porque o PIN não foi criado', child: 'Este aparelho perdeu seu PIN' },
    wayBack: {
      guardian: 'O dinheiro está seguro. Entre de novo para continuar.',
      child: 'Seu dinheiro continua guardado. Peça um código novo para voltar.',
    },
  },
  title: 'Entrar',
  email: 'E-mail',
  password: 'Senha',
  withCode: 'Código por e-mail',
  codeHint: 'Primeiro acesso ou esqueceu a senha? Enviamos um código para o seu e-mail.',
  sendCode: 'Enviar código',
  code: 'Código de 6 dígitos',
  codeSent: (email) =>
    `Se ${email} for o e-mail cadastrado no banco, o código já está a caminho. Ele vale por 10 minutos.`,
  sendAgain: 'Enviar novo código',
  sentAgain: 'Enviamos um novo código',
};
