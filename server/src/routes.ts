import { route, type Route } from './core/callers/route';
import { accountRoutes } from './core/families/account.routes';
import { sessionRoutes } from './core/sessions/session.routes';
import { bankRoutes } from './features/bank/bank.routes';
import { cardRoutes } from './features/cards/card.routes';
import { childRoutes } from './features/children/child.routes';
import { explanationRoutes } from './features/explanations/explanation.routes';
import { pairingRoutes } from './features/pairing/pairing.routes';
import { issuerRoutes } from './features/purchases/issuer.routes';
import { requestRoutes } from './features/requests/request.routes';
import { signInRoutes } from './features/sign-in/sign-in.routes';
import { statementRoutes } from './features/statement/statement.routes';
import { transferRoutes } from './features/transfers/transfer.routes';
import { uploadRoutes } from './features/uploads/upload.routes';
import type { Transactions } from './platform/database/transactions';
import type { Services } from './services';

export function allRoutes(services: Services, transactions: Transactions): Route[] {
  return [
    ...issuerRoutes(services.cardService, services.purchaseService),
    ...transferRoutes(services.transferService),
    ...statementRoutes(services.statementService),
    ...accountRoutes(services.accounts),
    ...requestRoutes(services.requestService),
    ...explanationRoutes(services.explanationService),
    ...uploadRoutes(services.uploadService),
    ...childRoutes(services.childService),
    ...cardRoutes(services.cardService),
    ...pairingRoutes(services.pairingService, services.sessionService),
    ...signInRoutes(services.signInService),
    ...sessionRoutes(services.sessionService),
    ...bankRoutes(services.bankService),
    route('get', '/health', 'anyone', async () => {
      await transactions.ping();
      return { status: 'ok' };
    }),
  ];
}
