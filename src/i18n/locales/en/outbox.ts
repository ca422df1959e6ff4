import type { ProblemCode } from '@/api/problem';

/** In a child's words, where the general ones would tell them to do what the queue does by itself. */
const causes: Partial<Record<ProblemCode, string>> = {
  too_large: 'It is too big.',
  unsupported_media: "We couldn't open it.",
  audio_too_long: 'It is longer than one minute.',
  already_asked: 'You have already asked for this.',
  card_state: 'That card has already been stopped.',
  rate_limited: 'A lot was sent in a short time.',
  internal: 'Something went wrong on our side.',
  unavailable: 'Pataca is busy right now.',
  no_answer: 'The connection is weak.',
};

export const outbox = {
  refused: {
    item: "Couldn't be sent",
    audio: "The recording couldn't be sent",
    photo: "The photo couldn't be sent",
  },
  delayed: {
    item: 'This is taking a while',
    audio: "The recording hasn't gone yet",
    photo: "The photo hasn't gone yet",
  },
  causes,
  keepsTrying: "We'll keep trying.",
  otherFile: {
    audio: 'Record another, or send this without one.',
    photo: 'Take another, or send this without one.',
  },
  mend: 'Change and send',
  says: {
    asked: 'All done! Now wait for the answer.',
    mend: 'Tap the pencil to change it and send it again.',
    binOrKeep: 'For yes, tap the bin. For no, tap just under it.',
  },
  discard: {
    label: 'Discard',
    question: 'Throw this away?',
    detail: 'What you put in it will be lost.',
    yes: 'Yes, throw it away',
  },
  keep: 'Keep it',
};
