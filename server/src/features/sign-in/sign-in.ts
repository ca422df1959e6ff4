import { codeRequestInput, codeVerifyInput, loginInput, passwordInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';

import { shutEveryoneOut } from './shut-everyone-out';
import { SignInService } from './sign-in.service';
import { signedInRoutes, type ContactNeeds } from './signed-in.routes';

export function signIn(core: Core & ContactNeeds): SignInService {
  const service = new SignInService(core);
  core.routes.push(
    ...signedInRoutes(core),
    route('post', '/auth/login', 'anyone', async ({ body, visitor }) => {
      const { email, password, deviceLabel } = body(loginInput);
      return service.withPassword(email, password, { ...visitor, deviceLabel });
    }),
    route('post', '/auth/code', 'anyone', async ({ body, visitor }) => {
      await service.mailCode(body(codeRequestInput).email, visitor);
    }),
    route('post', '/auth/verify', 'anyone', async ({ body, visitor }) => {
      const { email, code, deviceLabel } = body(codeVerifyInput);
      return service.withCode(email, code, { ...visitor, deviceLabel });
    }),
    route('put', '/auth/password', 'confirmedGuardian', async ({ caller, body }) => {
      await service.setPassword(caller, body(passwordInput).password);
    }),
  );
  core.onRestore.guardian.push(shutEveryoneOut);
  return service;
}
