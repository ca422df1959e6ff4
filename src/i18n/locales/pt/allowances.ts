import type * as en from '../en';

const WEEKDAYS = ['Segunda', 'Terça', 'Quarta', 'Quinta', 'Sexta', 'Sábado', 'Domingo'];

const weekday = (day: number): string => `${WEEKDAYS[day - 1]}`.toLowerCase();
/** Only those two days are masculine. */
const isWeekend = (day: number): boolean => day > 5;

export const allowances: typeof en.allowances = {
  title: 'Mesada',
  of: (name) => `Mesada de ${name}`,
  none: 'Ainda não há mesada',
  invitation: 'Automática, toda semana ou todo mês',
  add: 'Nova mesada',
  full: (most) => `Cada criança pode ter ${most} mesadas. Encerre uma para criar outra.`,
  repeat: 'Repetir como mesada',
  every: { week: 'Toda semana', month: 'Todo mês' },
  day: 'Dia',
  weekdays: WEEKDAYS,
  shortWeekdays: ['seg', 'ter', 'qua', 'qui', 'sex', 'sáb', 'dom'],
  schedule: {
    week: (day) => `${isWeekend(day) ? 'todo' : 'toda'} ${weekday(day)}`,
    month: (day) => `todo dia ${day === 1 ? '1º' : day}`,
  },
  shortMonths: (day) => `Nos meses sem dia ${day}, ela é paga no último dia.`,
  note: 'Recado (opcional)',
  saving: {
    title: 'Guardar uma parte',
    off: 'Direto para o cofrinho',
    goal: 'Meta',
    part: 'Parte a guardar',
    split: (saved, spendable) => `${saved} para guardar e ${spendable} para gastar, até completar a meta.`,
    full: 'Esta meta já está completa, e nada mais entra nela.',
    gist: (percent, goal) => `${percent}% para ${goal}`,
  },
  coming: 'Próximas datas',
  howItIsPaid: 'Sai do seu saldo no banco às 6h, no horário de Brasília.',
  confirm: 'Confirmar',
  next: (date) => `Próxima: ${date.toLowerCase()}`,
  paidBy: (nickname) => `Só ${nickname}, que paga esta mesada, pode mudá-la.`,
  skip: 'Pular',
  unskip: 'Desfazer',
  skipped: 'Pulada',
  pause: 'Pausar',
  resume: 'Retomar',
  paused: 'Pausada',
  whilePaused: 'Nada é pago até você retomar. As datas que passarem não são pagas depois.',
  end: 'Encerrar',
  unpaid: 'Pagamento pendente',
  whileUnpaid: (amount, date, nextDate) =>
    `Seu saldo no banco não cobriu ${amount} em ${date}. Vamos pagar assim que o dinheiro entrar, se for antes de ${nextDate}.`,
  skipUnpaid: 'Pular este pagamento',
  movesSkip: (date) => `Só dá para pular uma data. Se pular esta, a de ${date} volta a valer.`,
  glance: {
    soon: ['Mesada hoje', 'Mesada amanhã'],
    onWeekday: (day) => `Mesada ${isWeekend(day) ? 'no' : 'na'} ${weekday(day)}`,
    onDate: (date) => `Mesada em ${date}`,
    paused: 'Mesada pausada',
    unpaid: 'Mesada atrasada',
  },
  short: {
    allowance: (name) => `Seu saldo não cobre a mesada de ${name}`,
    bonus: (name) => `Seu saldo não cobre o prêmio de ${name}`,
    detail: (when, amount) => `${when} · Faltam ${amount}`,
  },
  moons: {
    words: (nights) => ['Mesada hoje', 'Mesada em 1 noite'][nights] ?? `Mesada em ${nights} noites`,
    // A voice would read "2 noites" as "dois noites".
    sentence: (nights, amount) =>
      `Sua mesada de ${amount} chega ${['hoje de manhã', 'depois de dormir mais uma noite', 'depois de dormir mais duas noites'][nights] ?? `depois de dormir mais ${nights} noites`}.`,
    late: 'Sua mesada ainda não chegou.',
  },
  command: {
    pay: (name, rule) => `Pagar a ${name} ${rule}`,
    pause: (name) => `Pausar a mesada de ${name}`,
    resume: (name) => `Retomar a mesada de ${name}`,
    skip: (name, date) => `Pular a mesada de ${name} em ${date}`,
    unskip: (name) => `Deixar de pular a mesada de ${name}`,
    end: (name) => `Encerrar a mesada de ${name}`,
  },
};
