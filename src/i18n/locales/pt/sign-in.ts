import type * as en from '../en';

export const signIn: typeof en.signIn = {
  tagline: 'A primeira conta com cartão, para aprender sobre dinheiro em família.',
  guardian: 'Sou responsável',
  guardianDetail: 'Entre com o e-mail cadastrado no banco',
  child: 'Sou criança',
  childDetail: 'Leia o código no celular do seu responsável',
  childSpoken: 'Se você é criança, toque nos bichinhos',
  farewells: {
    everywhere: 'Você saiu de todos os seus aparelhos.',
    cutShort:
      'Este acesso foi encerrado de outro lugar, e os outros podem continuar abertos. Confira em Meus celulares.',
    someoneElse: 'Não se achou aqui?',
    elsewhere: {
      guardian: 'Seu acesso foi encerrado de outro lugar ou venceu.',
      child: 'Seu responsável desconectou você deste aparelho.',
    },
    wrongPins: { guardian: 'Você saiu depois de muitos PINs errados.', child: 'Foram muitos PINs errados.' },
    noPin: { guardian: 'Você saiu porque o PIN não foi criado.', child: 'Este aparelho perdeu seu PIN.' },
    understood: 'Entendi',
    wayBack: {
      guardian: 'O dinheiro está seguro. Entre de novo para continuar.',
      child: 'Seu dinheiro continua guardado. Peça um código novo para voltar.',
    },
    askWhy: 'Pergunte para a sua família o que aconteceu. Para voltar, só com um código novo.',
  },
  title: 'Entrar',
  email: 'E-mail',
  password: 'Senha',
  showPassword: 'Mostrar a senha',
  hidePassword: 'Esconder a senha',
  withCode: 'Código por e-mail',
  codeHint: 'Primeiro acesso ou esqueceu a senha? Enviamos um código para o seu e-mail.',
  sendCode: 'Enviar código',
  haveCode: 'Já tenho um código',
  checkMail: 'Veja seu e-mail',
  code: 'Código de 6 dígitos',
  codeSent: (email) =>
    `Se ${email} for o e-mail cadastrado no banco, o código já está a caminho. Ele vale por 10 minutos.`,
  typeNewestCode: (email) => `Digite o último código que chegou em ${email}.`,
  codeUnconfirmed:
    'Não conseguimos confirmar o envio do código. Se ele não chegar, confira a conexão e peça outro.',
  codeSpent: {
    tries: 'Foram muitas tentativas com este código. Peça um novo.',
    time: 'Este código venceu. Peça um novo.',
    lostReply: 'A conexão caiu, e isso pode ter gastado o código. Peça um novo.',
  },
  sendAgain: 'Enviar novo código',
  sentAgain: 'Enviamos um novo código',
};
