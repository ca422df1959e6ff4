import type { Language } from '@pataca/domain';
import type { Request } from 'express';

import type { Call, Endpoint, Reply } from '../../platform/http/endpoint';
import type { ChildCaller } from '../families/access';
import type { SessionRecord } from '../sessions/session.model';

import type { Shares } from './shares';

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
type Checks = { [Who in Access]: (request: Request) => Promise<Admitted[Who]> };
export type Guards = Checks & { shares: Shares };

export interface Route extends Endpoint<Guards> {
  access: Access;
}

export function route<Who extends Access>(
  method: Route['method'],
  path: string,
  access: Who,
  handle: (call: Call & Admitted[Who]) => Reply,
): Route {
  const partner = access === 'bank' || access === 'issuer' ? access : undefined;

  function answer(call: Call, guards: Guards): Reply {
    const checks: Checks = guards;
    const work = async (): Reply => handle({ ...call, ...(await checks[access](call.request)) });
    if (partner) return work();
    return access === 'anyone'
      ? guards.shares.ofAddress(call.request, path, work)
      : guards.shares.ofToken(call.request, work);
  }
  return { method, path, access, partner, answer };
}

/** A route that receives or sends a file. It lasts as long as the caller's network takes, so it has a share of its own. */
export function fileRoute<Who extends Exclude<Access, 'anyone' | 'bank' | 'issuer'>>(
  method: Route['method'],
  path: string,
  access: Who,
  handle: (call: Call & Admitted[Who]) => Reply,
): Route {
  async function answer(call: Call, guards: Guards): Reply {
    const checks: Checks = guards;
    const admitted = await guards.shares.ofToken(call.request, () => checks[access](call.request));
    const personId = admitted.caller.childId ?? admitted.caller.guardianId;
    return guards.shares.ofFiles(call.request, personId, () => handle({ ...call, ...admitted }));
  }
  return { method, path, access, answer };
}
