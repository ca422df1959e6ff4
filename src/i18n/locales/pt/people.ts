import type * as en from '../en';

export const people: typeof en.people = {
  whosThere: 'Quem está aí?',
  tapYourAnimal: 'Toque no seu bichinho',
  notYou: 'Se esse não é o seu bichinho, toque na porta',
  roles: { guardian: 'Responsável', child: 'Criança' },
  switchPerson: 'Trocar de pessoa',
  thisDevice: 'Este aparelho',
  add: 'Adicionar alguém',
  whoJoins: 'Quem mais usa este aparelho?',
  addDetail: 'Cada pessoa tem seu PIN e só vê o que é seu.',
};
