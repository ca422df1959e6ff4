import { createCore, type Core, type Surroundings } from './core/core';
import { allowances } from './features/allowances/allowances';
import { bank } from './features/bank/bank';
import { cards } from './features/cards/cards';
import { children } from './features/children/children';
import { disputes } from './features/disputes/disputes';
import { documents } from './features/documents/documents';
import { explanations } from './features/explanations/explanations';
import { goals } from './features/goals/goals';
import { guardians } from './features/guardians/guardians';
import { health } from './features/health/health';
import { issuer } from './features/issuer/issuer';
import { limits } from './features/limits/limits';
import { links, type LinkNeeds } from './features/links/links';
import { lostCards } from './features/lost-cards/lost-cards';
import { notices } from './features/notices/notices';
import { pairing } from './features/pairing/pairing';
import { passes } from './features/passes/passes';
import { privacy } from './features/privacy/privacy';
import { purchases } from './features/purchases/purchases';
import { requests } from './features/requests/requests';
import { restrictions } from './features/restrictions/restrictions';
import { shops } from './features/shops/shops';
import { signIn } from './features/sign-in/sign-in';
import type { ContactNeeds } from './features/sign-in/signed-in.routes';
import { standingOrders } from './features/standing-orders/standing-orders';
import { statement } from './features/statement/statement';
import { tasks } from './features/tasks/tasks';
import { transfers } from './features/transfers/transfers';
import { uploads, type UploadNeeds } from './features/uploads/uploads';

/** Express tries routes in this order, so the busiest come first. */
const FEATURES: ((services: Services) => unknown)[] = [
  issuer,
  transfers,
  statement,
  children,
  purchases,
  requests,
  explanations,
  uploads,
  restrictions,
  limits,
  shops,
  passes,
  cards,
  allowances,
  goals,
  tasks,
  standingOrders,
  lostCards,
  links,
  disputes,
  notices,
  pairing,
  signIn,
  guardians,
  privacy,
  documents,
  bank,
  health,
];

type FeatureNeeds = UploadNeeds & LinkNeeds & ContactNeeds;
export type HandedIn = Surroundings & FeatureNeeds;
export type Services = Core & FeatureNeeds;

/** The core, with every feature wired into it. */
export function createServices(handedIn: HandedIn): Services {
  const services: Services = Object.assign(createCore(handedIn), handedIn);
  for (const feature of FEATURES) services.serviceOf(feature);
  return services;
}
