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
export { bankEventInput, type BankEvent } from './wire/bank-events';
export {
  justificationInput,
  justificationRemovalInput,
  type JustificationInput,
  type JustificationRemovalInput,
} from './wire/child-inputs';
export {
  acceptanceInput,
  erasureInput,
  guardianshipPath,
  invitationInput,
  type AcceptanceInput,
  type Erasure,
} from './wire/family-inputs';
export {
  cardActionInput,
  cardRequestInput,
  childEditInput,
  childProfileInput,
  disputeInput,
  newChildInput,
  transferOrderInput,
  type CardActionInput,
  type CardRequestInput,
  type ChildEditInput,
  type DisputeInput,
  type NewChildInput,
  type TransferOrder,
} from './wire/guardian-inputs';
export { issuerEventInput, type EventAtAShop, type IssuerEvent } from './wire/issuer-events';
export {
  allowanceEditInput,
  allowanceInput,
  goalEditInput,
  goalInput,
  goalMoveInput,
  taskEditInput,
  taskInput,
  type AllowanceEditInput,
  type AllowanceInput,
  type GoalEditInput,
  type GoalInput,
  type GoalMoveInput,
  type TaskEditInput,
  type TaskInput,
} from './wire/pocket-money-inputs';
export {
  childQuery,
  exportQuery,
  pageQuery,
  requestsQuery,
  statementQuery,
  totalsQuery,
  type PageQuery,
  type RequestsQuery,
  type StatementQuery,
  type TotalsQuery,
} from './wire/queries';
export {
  decisionInput,
  passInput,
  requestInput,
  type Approval,
  type DecisionInput,
  type PassInput,
  type RequestInput,
} from './wire/request-inputs';
export {
  limitInput,
  restrictionsInput,
  shopRuleInput,
  type LimitChoice,
  type LimitInput,
  type RestrictionsInput,
  type RulesChange,
  type RulesSeries,
  type ShopRuleInput,
} from './wire/rule-inputs';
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
  type PairInput,
} from './wire/sign-in-inputs';
