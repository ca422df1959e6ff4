import type { Request, Response } from 'express';
import type { z } from 'zod';

/** Input is checked only when the handler asks, which is after the caller was admitted. */
export interface Call {
  request: Request;
  response: Response;
  body: <Input>(schema: z.ZodType<Input>) => Input;
  query: <Input>(schema: z.ZodType<Input>) => Input;
  pathId: () => string;
}

/** An object is sent as JSON, and nothing as 204. */
export type Reply = Promise<object | void>;

/** `Guards` is whatever the endpoint needs in order to check who is calling. */
export interface Endpoint<Guards> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** The bank or the issuer, when the endpoint is theirs. */
  partner?: string;
  /** While this holds, calls are refused at once. */
  isSwamped?: () => boolean;
  answer: (call: Call, guards: Guards) => Reply;
}
