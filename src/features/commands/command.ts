import type { Child, Entry, ErrorCode, MoneyRequest, RulesSeries } from '@pataca/domain';

import type { PatacaApi } from '@/api/pataca-api';
import type { ProblemCode } from '@/api/problem';
import type { Texts } from '@/i18n/use-texts';
import type { KeptCommand } from '@/store/commands.slice';
import type { Thunk } from '@/store/phone-store';

type Part<Whole> = Whole extends (infer Item)[] ? Part<Item>[] : { [Key in keyof Whole]?: Part<Whole[Key]> };

/** Some fields of the child's state. A list is matched by any list that has an item like each of its own. */
type StatePattern = Part<{ child: Child; requests: MoneyRequest[]; entries: Entry[] }>;

interface Attempt {
  /** Empty for a command that was sent with no confirmation. */
  pinHash: string;
  /** The child's, as it stood when the user chose. Repeats keep it, so a late one undoes no later choice. */
  rulesRevision: number | undefined;
  /** The same at every repeat. */
  callId?: string;
  /** Its place among the calls that it carries on from, which then do not make it stale. */
  series?: RulesSeries;
}

/** Something that the user asks the server to do. */
export interface Command<Reply = unknown> {
  /** What it changes, such as `card:<childId>`. A later command on the same subject takes its place. */
  subject: string;
  childId?: string;
  /** Names the action and the child, as an order: "Block Ana's card". */
  label: (t: Texts, childName: string) => string;
  /** Where it can be given again, if not on the child's own page. */
  page?: KeptCommand['page'];
  /** Must be safe to repeat. A `child`, `request`, `entry` or `guardian` in its reply goes to the store. */
  send: (api: PatacaApi, attempt: Attempt) => Promise<Reply>;
  /** Stores whatever else the reply holds. */
  apply?: (reply: Reply) => Thunk<unknown>;
  /** What the state shows once it is done. */
  leaves?: StatePattern;
  /** What the state no longer shows once it is done. */
  removes?: StatePattern;
  /** What to look for once it is no longer sent, where neither pattern can describe its result. */
  lookFor?: KeptCommand['lookFor'];
  /** The subjects of unsettled commands whose changes this call makes too. */
  carries?: string[];
  /** The refusal that a repeat gets when an earlier try succeeded. */
  doneIfRepeatGets?: ErrorCode;
  /** Hands `stale` to the user. Otherwise the command is sent again over the newer rules. */
  askAgainIfStale?: boolean;
}

export type Outcome<Reply = unknown> =
  /** There is no reply when it was lost and the state showed the result. */
  { status: 'done'; reply?: Reply } | { status: 'refused'; problem: ProblemCode } | { status: 'unknown' };
