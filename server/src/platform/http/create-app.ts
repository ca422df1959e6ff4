import { idField } from '@pataca/domain';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { z } from 'zod';

import { parseInput } from '../parse-input';
import { Refusal } from '../refusal';

import { answerError } from './answer-error';
import { isOnePrivateProxy } from './client-address';
import type { Call, Endpoint } from './endpoint';
import { awaitBody, jsonOf } from './read-body';
import { shedLoad } from './shed-load';

const pathParameters = z.object({ id: idField });

function callOf(request: Request, response: Response): Call {
  return {
    request,
    response,
    body: (schema) => parseInput(schema, jsonOf(request)),
    query: (schema) => parseInput(schema, request.query),
    pathId: () => parseInput(pathParameters, request.params).id,
  };
}

const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp<Guards>(
  routes: Endpoint<Guards>[],
  guards: Guards,
  trustedProxies: number | undefined,
  log: Logger,
): Express {
  const app = express()
    .set('trust proxy', trustedProxies ?? isOnePrivateProxy)
    .set('etag', false);
  const forBrowsers = [helmet(), forbidCaching];

  for (const { method, path, partner, isSwamped, answer } of routes) {
    const reply: RequestHandler = async (request, response) => {
      const body = await answer(callOf(request, response), guards);
      if (body) response.json(body);
      else if (!response.headersSent) response.status(204).end();
      log.debug({ method, path, status: response.statusCode }, 'Answered');
    };
    const first = [
      ...(isSwamped ? [shedLoad(isSwamped, log)] : []),
      ...(partner ? [forbidCaching] : forBrowsers),
    ];
    app[method](path, ...first, awaitBody, reply, answerError(log, partner));
  }

  app.use(forBrowsers, () => {
    throw new Refusal('not_found', 'No such route');
  });
  return app.use(answerError(log));
}
