import type * as en from '../en';

export const settings: typeof en.settings = {
  title: 'Ajustes',
  language: 'Idioma',
  languages: { phone: 'Igual ao do aparelho', pt: 'Português', en: 'English' },
  security: 'Segurança',
  noBiometrics: 'Não configurado neste celular',
  changePin: 'Trocar o PIN',
  pinChanged: 'PIN alterado',
  password: 'Definir senha',
  newPassword: 'Nova senha',
  repeatPassword: 'Repita a senha',
  passwordHint: 'Use 8 caracteres ou mais. Seus outros celulares serão desconectados.',
  passwordMismatch: 'As duas senhas estão diferentes.',
  passwordQuestion: 'Salvar a nova senha?',
  savePassword: 'Salvar a nova senha',
  passwordSaved: 'Senha salva',
  signOut: 'Sair da conta',
  signOutDetail:
    'Você vai precisar do seu e-mail para voltar. Os celulares das crianças continuam conectados.',
  unsettledTransfer:
    'Uma transferência ainda não foi confirmada. Se você sair, confira o extrato antes de enviar de novo.',
  signOutEverywhere: 'Sair de todos os aparelhos',
  signOutEverywhereDetail:
    'Você sai de todos os seus celulares, inclusive deste. Os das crianças continuam conectados.',
};
