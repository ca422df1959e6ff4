import type { Language } from '@pataca/domain';
import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { ChildCaller } from '../features/sessions/caller';
import type { SessionRecord } from '../features/sessions/session.repository';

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

/** Input is checked only when the handler asks, which is after the caller was admitted. */
export interface Call {
  request: Request;
  response: Response;
  body: <Input>(schema: z.ZodType<Input>) => Input;
  query: <Input>(schema: z.ZodType<Input>) => Input;
  pathId: () => string;
}

/** An object is sent as JSON, and nothing as 204. */
type Reply = Promise<object | void>;

export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: Access;
  answer: (call: Call, guards: Guards) => Reply;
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
