import {
  uploadPath,
  type AcceptanceInput,
  type AllowanceEditInput,
  type AllowanceInput,
  type CardActionInput,
  type CardReply,
  type CardRequestInput,
  type Changes,
  type Child,
  type ChildEditInput,
  type DecisionInput,
  type DisputeInput,
  type Entry,
  type Erasure,
  type GoalEditInput,
  type GoalInput,
  type GoalMoveInput,
  type GoalMovePage,
  type Guardian,
  type GuardianCardAction,
  type Invitation,
  type JustificationInput,
  type JustificationRemovalInput,
  type Language,
  type LimitInput,
  type Me,
  type MoneyRequest,
  type PassInput,
  type RequestInput,
  type NewChildInput,
  type PageQuery,
  type PairedDevice,
  type PairingCode,
  type PairInput,
  type RequestPage,
  type RequestsQuery,
  type RestrictionsInput,
  type ShopRuleInput,
  type SignIn,
  type StatementPage,
  type StatementQuery,
  type StatementTotals,
  type StoredData,
  type TaskEditInput,
  type TaskInput,
  type TotalsQuery,
  type Transfer,
  type TransferOrder,
} from '@pataca/domain';

import type { Transport } from './transport';

/** A file on a weak signal needs longer than a call does. */
const FILE_PATIENCE_MS = 120_000;

export interface GuardianSignIn {
  token: string;
  guardian: Guardian;
}

/** The server's routes, one method each. */
export class PatacaApi {
  constructor(readonly transport: Transport) {}

  login = (email: string, password: string, deviceLabel: string | null): Promise<GuardianSignIn> =>
    this.send('post', '/auth/login', { email, password, deviceLabel });
  mailCode = (email: string): Promise<void> => this.send('post', '/auth/code', { email });
  verifyCode = (email: string, code: string, deviceLabel: string | null): Promise<GuardianSignIn> =>
    this.send('post', '/auth/verify', { email, code, deviceLabel });
  setPin = (pinHash: string, oldPinHash?: string): Promise<void> =>
    this.send('put', '/auth/pin', { pinHash }, oldPinHash);
  setPassword = (password: string, pinHash: string): Promise<void> =>
    this.send('put', '/auth/password', { password }, pinHash);
  logout = (): Promise<void> => this.send('post', '/auth/logout', {});
  signIns = (): Promise<{ signIns: SignIn[] }> => this.get('/auth/sign-ins');
  endSignIn = (id: string, pinHash: string): Promise<void> =>
    this.send('delete', `/auth/sign-ins/${id}`, undefined, pinHash);
  endOtherSignIns = (pinHash: string): Promise<void> =>
    this.send('delete', '/auth/other-sign-ins', undefined, pinHash);
  savePushToken = (token: string | null): Promise<void> => this.send('put', '/push-token', { token });
  setLanguage = (language: Language): Promise<void> => this.send('put', '/me/language', { language });
  me = (): Promise<Me> => this.get('/me');

  children = (): Promise<{ children: Child[] }> => this.get('/children');
  addChild = (input: NewChildInput): Promise<{ child: Child }> => this.send('post', '/children', input);
  editChild = (id: string, edits: ChildEditInput): Promise<{ child: Child }> =>
    this.send('patch', `/children/${id}`, edits);
  closeChild = (id: string, pinHash: string): Promise<{ child: Child }> =>
    this.send('post', `/children/${id}/close`, {}, pinHash);
  storedData = (id: string): Promise<{ stored: StoredData }> => this.get(`/children/${id}/data/summary`);
  erase = (id: string, what: Erasure, pinHash: string): Promise<unknown> =>
    this.send('post', `/children/${id}/erase`, { what }, pinHash);

  invite = (childId: string, email: string, pinHash: string): Promise<{ invitation: Invitation }> =>
    this.send('post', `/children/${childId}/invitation`, { email }, pinHash);
  withdrawInvitation = (childId: string, pinHash: string): Promise<unknown> =>
    this.send('delete', `/children/${childId}/invitation`, undefined, pinHash);
  acceptInvitation = (input: AcceptanceInput, pinHash: string): Promise<unknown> =>
    this.send('post', '/invitations/accept', input, pinHash);
  removeGuardian = (childId: string, id: string, pinHash: string): Promise<void> =>
    this.send('delete', `/children/${childId}/guardians/${id}`, undefined, pinHash);

  newPairingCode = (childId: string, id?: string): Promise<{ pairingCode: PairingCode }> =>
    this.send('post', `/children/${childId}/pairing-code`, { id });
  checkPairingCode = (code: string): Promise<void> => this.send('post', '/pair/check', { code });
  pair = (input: PairInput): Promise<{ token: string; child: Child }> => this.send('post', '/pair', input);
  devices = (childId: string): Promise<{ devices: PairedDevice[] }> => this.get('/devices', { childId });
  unpair = (deviceId: string): Promise<void> => this.send('delete', `/devices/${deviceId}`);

  sendTransfer = (order: TransferOrder, pinHash: string): Promise<{ transfer: Transfer }> =>
    this.send('post', '/transfers', order, pinHash);
  transfer = (id: string): Promise<{ transfer: Transfer }> => this.get(`/transfers/${id}`);
  cancelTransfer = (id: string): Promise<{ transfer: Transfer | null }> =>
    this.send('post', `/transfers/${id}/cancel`, {});

  addTask = (input: TaskInput, pinHash: string): Promise<{ child: Child }> =>
    this.send('post', '/tasks', input, pinHash);
  editTask = (id: string, edits: TaskEditInput, pinHash: string): Promise<{ child: Child }> =>
    this.send('patch', `/tasks/${id}`, edits, pinHash);
  deleteTask = (id: string, pinHash: string): Promise<{ child: Child }> =>
    this.send('delete', `/tasks/${id}`, undefined, pinHash);

  restrict = (input: RestrictionsInput, pinHash: string): Promise<{ child: Child }> =>
    this.send('put', '/restrictions', input, pinHash);
  setLimit = (input: LimitInput, pinHash: string): Promise<{ child: Child }> =>
    this.send('put', '/limits', input, pinHash);
  ruleShop = (input: ShopRuleInput, pinHash: string): Promise<{ child: Child }> =>
    this.send('put', '/shops', input, pinHash);
  requestCard = (input: CardRequestInput, pinHash: string): Promise<CardReply> =>
    this.send('post', '/card/request', input, pinHash);
  actOnCard = (action: GuardianCardAction, input: CardActionInput, pinHash: string): Promise<CardReply> =>
    this.send('post', `/card/${action}`, input, pinHash);

  addAllowance = (input: AllowanceInput, pinHash: string): Promise<{ child: Child }> =>
    this.send('post', '/allowances', input, pinHash);
  editAllowance = (id: string, edits: AllowanceEditInput, pinHash: string): Promise<{ child: Child }> =>
    this.send('patch', `/allowances/${id}`, edits, pinHash);
  endAllowance = (id: string, pinHash: string): Promise<{ child: Child }> =>
    this.send('delete', `/allowances/${id}`, undefined, pinHash);

  openGoal = (input: GoalInput, pinHash: string): Promise<{ child: Child }> =>
    this.send('post', '/goals', input, pinHash);
  editGoal = (id: string, edits: GoalEditInput, pinHash: string): Promise<{ child: Child }> =>
    this.send('patch', `/goals/${id}`, edits, pinHash);
  closeGoal = (id: string, pinHash: string): Promise<{ child: Child }> =>
    this.send('delete', `/goals/${id}`, undefined, pinHash);
  moveSavings = (goalId: string, move: GoalMoveInput, pinHash: string): Promise<{ child: Child }> =>
    this.send('post', `/goals/${goalId}/moves`, move, pinHash);
  goalMoves = (goalId: string, query: Partial<PageQuery>): Promise<GoalMovePage> =>
    this.get(`/goals/${goalId}/moves`, query);

  statementPage = (query: Partial<StatementQuery>): Promise<StatementPage> => this.get('/statement', query);
  changes = (childId: string, since: number): Promise<Changes> => this.get('/statement', { childId, since });
  totals = (period: TotalsQuery): Promise<StatementTotals> => this.get('/statement/summary', period);
  entry = (id: string): Promise<{ entry: Entry }> => this.get(`/entries/${encodeURIComponent(id)}`);
  dispute = (input: DisputeInput, pinHash: string): Promise<{ entry: Entry }> =>
    this.send('post', '/disputes', input, pinHash);

  requests = (query: Partial<RequestsQuery>): Promise<RequestPage> => this.get('/requests', query);
  request = (id: string): Promise<{ request: MoneyRequest }> => this.get(`/requests/${id}`);
  ask = (input: RequestInput): Promise<{ request: MoneyRequest; child?: Child }> =>
    this.send('post', '/requests', input);
  cancelRequest = (id: string): Promise<{ request: MoneyRequest }> =>
    this.send('post', `/requests/${id}/cancel`, {});
  decide = (id: string, decision: DecisionInput, pinHash?: string): Promise<{ request: MoneyRequest }> =>
    this.send('post', `/requests/${id}/decision`, decision, pinHash);
  givePass = (input: PassInput, pinHash: string): Promise<{ child: Child }> =>
    this.send('post', '/passes', input, pinHash);
  explain = (input: JustificationInput): Promise<unknown> => this.send('post', '/justifications', input);
  removeExplanation = (input: JustificationRemovalInput): Promise<void> =>
    this.send('post', '/justifications/remove', input);

  upload(id: string, file: Blob): Promise<unknown> {
    const data = new FormData();
    data.append('id', id);
    data.append('file', file);
    // Without the header, axios on React Native labels the form as URL-encoded and Android refuses to send it.
    return this.transport.call({
      method: 'post',
      url: '/uploads',
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: FILE_PATIENCE_MS,
    });
  }

  download(uploadId: string): Promise<ArrayBuffer> {
    return this.transport.call({
      url: uploadPath(uploadId),
      responseType: 'arraybuffer',
      timeout: FILE_PATIENCE_MS,
    });
  }

  private get<Reply>(url: string, params?: object): Promise<Reply> {
    return this.transport.call({ url, params });
  }

  private send<Reply>(method: string, url: string, data?: object, pinHash?: string): Promise<Reply> {
    return this.transport.call({ method, url, data, headers: { 'X-Confirmation': pinHash } });
  }
}
