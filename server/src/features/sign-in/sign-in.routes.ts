import { codeRequestInput, codeVerifyInput, loginInput, passwordInput } from '@pataca/domain';

import { route, type Route } from '../../core/callers/route';

import type { SignInService } from './sign-in.service';

export function signInRoutes(signIn: SignInService): Route[] {
  return [
    route('post', '/auth/login', 'anyone', async ({ body, visitor }) => {
      const { email, password } = body(loginInput);
      return signIn.withPassword(email, password, visitor);
    }),
    route('post', '/auth/code', 'anyone', async ({ body, visitor }) => {
      await signIn.mailCode(body(codeRequestInput).email, visitor);
    }),
    route('post', '/auth/verify', 'anyone', async ({ body, visitor }) => {
      const { email, code } = body(codeVerifyInput);
      return signIn.withCode(email, code, visitor);
    }),
    route('put', '/auth/password', 'confirmedGuardian', async ({ caller, body }) => {
      await signIn.setPassword(caller, body(passwordInput).password);
    }),
  ];
}
