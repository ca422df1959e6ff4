import type { Language } from '@pataca/domain';
import type { Request } from 'express';

import type { Call, Endpoint, Reply } from '../../platform/http/endpoint';
import type { ChildCaller } from '../sessions/caller';
import type { SessionRecord } from '../sessions/session.repository';

export interface SignedIn<Who = SessionRecord> {
  caller: Who;
  /** Checks the `X-Confirmation` header. */
  confirm: () => Promise<void>;
}

/** Who may make a call, and what its handler then knows of them. */
export interface Admitted {
  anyone: { visitor: { address: string; language: Language } };
  family: SignedIn;
  guardian: SignedIn;
  confirmedGuardian: SignedIn;
  child: SignedIn<ChildCaller>;
  bank: object;
  issuer: object;
}
export type Access = keyof Admitted;
export type Guards = { [Who in Access]: (request: Request) => Promise<Admitted[Who]> };

export interface Route extends Endpoint<Guards> {
  access: Access;
}

export function route<Who extends Access>(
  method: Route['method'],
  path: string,
  access: Who,
  handle: (call: Call & Admitted[Who]) => Reply,
): Route {
  return {
    method,
    path,
    access,
    answer: (call, guards) =>
      guards[access](call.request).then((admitted) => handle({ ...call, ...admitted })),
  };
}
