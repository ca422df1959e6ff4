import type { RequestStatus } from '@pataca/domain';

interface Story {
  title: string;
  titleNaming?: (guardian: string) => string;
  /** An approval's depends on the kind. */
  detail?: string;
}

const stories: Record<RequestStatus | 'unknown' | 'queued' | 'unsent' | 'cancelling', Story> = {
  queued: { title: 'Waiting to send', detail: 'It goes by itself as soon as there is internet.' },
  unsent: { title: "Your request didn't go", detail: 'Nobody has seen it yet.' },
  pending: {
    title: 'Request sent!',
    titleNaming: (guardian) => `Sent to ${guardian}!`,
    detail: 'Waiting for an answer',
  },
  cancelling: {
    title: 'Not cancelled yet',
    detail: "We'll cancel it as soon as we can. Until then it can still be answered.",
  },
  approved: {
    title: 'The answer is yes!',
    titleNaming: (guardian) => `${guardian} said yes!`,
  },
  declined: { title: 'Not this time', detail: 'You can talk about it together.' },
  unknown: { title: 'There is news', detail: 'Ask a grown-up to update Pataca to see it.' },
  cancelled: { title: 'Cancelled', detail: 'This request no longer counts.' },
};

export const requests = {
  title: 'Requests',
  mine: 'My requests',
  one: 'Request',
  ask: 'Ask for money',
  howMuch: 'How much?',
  otherAmount: 'Another amount',
  clearAmount: 'Clear the amount',
  tapNotes: 'Tap the notes and coins',
  tray: 'Notes and coins to add',
  laidDown: 'Tap one to take it back',
  needsAmount: 'Choose how much.',
  aboveCeiling: (ceiling: string): string => `You can ask for up to ${ceiling}.`,
  whatFor: 'What for?',
  reason: 'Reason',
  reasonHint: 'Or write the reason',
  needsReason: "Tap a picture, or say what it's for.",
  send: 'Send request',
  views: { pending: 'Pending', answered: 'Answered' },
  statuses: {
    queued: 'Waiting to send',
    unsent: "Couldn't be sent",
    cancelling: 'Not cancelled yet',
    pending: 'Waiting for an answer',
    approved: 'Approved',
    declined: 'Declined',
    cancelled: 'Cancelled',
    unknown: 'Update Pataca to see the answer',
  },
  approvedAt: (amount: string): string => `Approved at ${amount}`,
  optionalReply: 'Reply (optional)',
  none: { pending: 'No requests waiting', answered: 'No answered requests' },
  noneDetail: 'When a child asks for money, it shows here.',
  noneOfMine: 'No requests yet',
  noneOfMineDetail: 'Need something? Ask with pictures or with your voice.',
  cancel: { label: 'Cancel request', question: 'Cancel this request?', yes: 'Yes, cancel it' },
  isNew: 'New',
  stories,
  gotLess: {
    money: (asked: string, paid: string): string => `You asked for ${asked} and got ${paid}.`,
    task: (worth: string, paid: string): string => `It is worth ${worth}, and this time you earned ${paid}.`,
    withdraw: (asked: string, freed: string): string =>
      `You asked for ${asked} and can spend ${freed} of it.`,
  },
  says: {
    howMuch: 'How much do you want to ask for? Tap the notes and coins.',
    asking: (amount: string): string => `You are asking for ${amount}.`,
    whatFor: "Tap a picture to say what it's for, or tap the microphone and talk.",
    reply: (reply: string): string => `There is a message for you: ${reply}`,
    cancel: 'To take the request back, tap the bin.',
    list: 'Tap a request to hear more.',
    noRequests: 'To ask for money, tap the big green button.',
  },
  approve: 'Approve',
  decline: 'Decline',
  unknownKind: 'Update Pataca to approve this kind of request.',
  approveTitle: 'Approve request',
  declineTitle: 'Decline request',
  amountToSend: 'Amount to send',
  mayLower: (amount: string): string => `You can send ${amount} or less.`,
};
