import type * as en from '../en';

export const requestKinds: typeof en.requestKinds = {
  money: {
    headline: (name, amount) => `${name} pediu ${amount}`,
    answer: 'Aprovar',
    order: (name, amount) => `Aprovar ${amount} para ${name}`,
    asked: (amount, reason) => `Você pediu ${amount}: ${reason}`,
    approved: 'O dinheiro já está com você.',
  },
  purchase: {
    headline: (name) => `${name} está no caixa`,
    answer: 'Responder',
    order: (name) => `Liberar a compra de ${name}`,
    asked: (amount, shop) => `Você pediu para pagar ${amount}: ${shop}`,
    approved: 'Esta compra foi liberada.',
  },
  lost_card: {
    headline: (name) => `${name} perdeu o cartão`,
    answer: 'Responder',
    order: (name) => `Bloquear o cartão de ${name}`,
    asked: () => 'Você avisou que perdeu o cartão.',
    approved: 'O cartão foi bloqueado, para ninguém mais usar.',
  },
  goal: {
    headline: (name, amount) => `${name} quer juntar ${amount}`,
    answer: 'Aprovar',
    order: (name) => `Criar a meta de ${name}`,
    asked: (amount, goal) => `Você quer juntar ${amount}: ${goal}`,
    approved: 'Você já pode começar a juntar.',
  },
  save: {
    headline: (name, amount) => `${name} guardou ${amount}`,
    answer: 'Responder',
    order: (name, amount) => `Guardar ${amount} para ${name}`,
    asked: (amount, goal) => `Você guardou ${amount}: ${goal}`,
    approved: 'Já está no seu cofrinho.',
  },
  withdraw: {
    headline: (name, amount) => `${name} pediu ${amount} do cofrinho`,
    answer: 'Aprovar',
    order: (name, amount) => `Liberar ${amount} do cofrinho de ${name}`,
    asked: (amount, goal) => `Você pediu para tirar ${amount}: ${goal}`,
    approved: 'Agora você pode gastar.',
  },
  task: {
    headline: (name) => `${name} fez uma tarefa`,
    answer: 'Aprovar',
    order: (name, amount) => `Pagar ${amount} pela tarefa de ${name}`,
    asked: (amount, task) => `Você fez uma tarefa que vale ${amount}: ${task}`,
    approved: 'O dinheiro já está com você.',
  },
  unknown: {
    headline: (name) => `${name} fez um pedido`,
    answer: 'Responder',
    order: (name) => `Responder ao pedido de ${name}`,
    asked: (_amount, reason) => `Você fez um pedido: ${reason}`,
    approved: 'Peça para um adulto atualizar o Pataca para ver mais.',
  },
};
