/** In Unicode code points. */
export const TEXT_LIMITS = {
  firstName: 40,
  goalName: 40,
  taskTitle: 40,
  note: 80,
  reason: 200,
  reply: 200,
  explanation: 500,
  disputeNote: 500,
  deviceLabel: 100,
  fullName: 200,
  merchant: 200,
  partnerId: 100,
  pushToken: 4096,
} as const;

export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;
export const PIN_DIGITS = { guardian: 6, child: 4 } as const;

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_MINUTES = 10;
export const SIGN_IN_CODE_TRIES = 5;

/** Leaves out the look-alikes 0, O, 1, I and L. */
export const PAIRING_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const PAIRING_CODE_LENGTH = 8;
export const PAIRING_CODE_MINUTES = 15;
export const INVITATION_HOURS = 24;

export const MAX_ACCOUNTS = { open: 20, ever: 100 } as const;
export const MAX_DEVICES = 10;
export const MAX_GUARDIANS = 4;
/** Of each kind. */
export const MAX_PENDING_REQUESTS = 5;
export const MAX_SHOP_RULES = 100;
export const MAX_ALLOWANCES = 5;
export const MAX_GOALS = 10;
export const MAX_TASKS = 20;
export const MAX_BONUS_PERCENT = 10;
/** How many days later a task can still be claimed. */
export const TASK_CLAIM_DAYS = 7;
export const PASS_MINUTES = 30;
/** How long a decline can be asked about, and how long that request then waits. */
export const RESCUE_HOURS = 24;
export const MAX_CLIP_SECONDS = 60;
export const PHOTO_LONGEST_SIDE = 1600;

export const PAGE_LIMIT = { usual: 50, most: 200 } as const;
