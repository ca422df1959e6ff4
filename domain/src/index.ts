export * from './age';
export * from './authorisation';
export * from './bounds';
export * from './card-states';
export * from './cash';
export * from './categories';
export * from './language';
export * from './money';
export * from './names';
export * from './periods';
export * from './pictures';
export * from './purchase-cost';
export * from './request-kinds';
export * from './room-to-spend';
export * from './saving';
export * from './schedule';
export * from './search';
export * from './shop-rules';
export * from './shops';
export * from './spending-limits';
export * from './spoken-money';
export * from './statement';
export * from './task-periods';
export * from './text';
export * from './typed-amount';
export * from './wire/errors';
export * from './wire/fields';
export * from './wire/replies';
export * from './wire/shapes';
export * from './wire/stream';

// By name, since `export *` would have the app build every one of these schemas at launch.
export { bankEventInput } from './wire/bank-events';
export type * from './wire/bank-events';
export { justificationInput, justificationRemovalInput } from './wire/child-inputs';
export type * from './wire/child-inputs';
export { acceptanceInput, erasureInput, guardianshipPath, invitationInput } from './wire/family-inputs';
export type * from './wire/family-inputs';
export {
  cardActionInput,
  cardRequestInput,
  childEditInput,
  childProfileInput,
  disputeInput,
  newChildInput,
  transferOrderInput,
} from './wire/guardian-inputs';
export type * from './wire/guardian-inputs';
export { issuerEventInput } from './wire/issuer-events';
export type * from './wire/issuer-events';
export {
  allowanceEditInput,
  allowanceInput,
  goalEditInput,
  goalInput,
  goalMoveInput,
  taskEditInput,
  taskInput,
} from './wire/pocket-money-inputs';
export type * from './wire/pocket-money-inputs';
export {
  childQuery,
  exportQuery,
  pageQuery,
  requestsQuery,
  statementQuery,
  totalsQuery,
} from './wire/queries';
export type * from './wire/queries';
export { decisionInput, passInput, requestInput } from './wire/request-inputs';
export type * from './wire/request-inputs';
export { limitInput, restrictionsInput, rulesChange, shopRuleInput } from './wire/rule-inputs';
export type * from './wire/rule-inputs';
export {
  codeRequestInput,
  codeVerifyInput,
  languageInput,
  loginInput,
  logoutInput,
  newPairingCodeInput,
  pairCheckInput,
  pairInput,
  passwordInput,
  pinInput,
  pushTokenInput,
} from './wire/sign-in-inputs';
export type * from './wire/sign-in-inputs';
