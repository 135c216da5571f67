import { createStore, type StoreApi } from "zustand/vanilla";
import { createAccountActions } from "./actions/accountActions";
import type { ActionContext } from "./actions/context";
import { createCredentialActions } from "./actions/credentialActions";
import { createBlockActions, type BlockActions } from "./actions/blockActions";
import { createGatewayActions } from "./actions/gatewayActions";
import { createGrantActions } from "./actions/grantActions";
import { createGroupActions } from "./actions/groupActions";
import { createHelperActions, type HelperActions } from "./actions/helperActions";
import { createHubActions, type HubActions } from "./actions/hubActions";
import { createImportActions, type ImportActions } from "./actions/importActions";
import { createInstantActions, type InstantActions } from "./actions/instantActions";
import { createLockActions } from "./actions/lockActions";
import { createLockdownActions, type LockdownActions } from "./actions/lockdownActions";
import { createLogActions } from "./actions/logActions";
import { createPairingActions } from "./actions/pairingActions";
import { createPassActions, createPeopleActions } from "./actions/peopleActions";
import type { PassActions, PeopleActions } from "./actions/peopleTypes";
import { createTransferActions } from "./actions/transferActions";
import type {
  AccountActions,
  AuthActions,
  CredentialActions,
  GatewayActions,
  GrantActions,
  GroupActions,
  LockActions,
  LogActions,
  PairingActions,
  TransferActions,
} from "./actions/types";
import type { ClientPorts } from "./platform/ports";
import { createAuthActions } from "./session/authActions";
import { deleteAccount, type AccountDeletion } from "./session/deleteAccount";
import { Sessions } from "./session/sessions";
import { createEveryone, type Everyone } from "./views/everyone";
import { createGrantQueries, type GrantQueries } from "./views/grantQueries";
import { EMPTY_FLEET, type ClientState } from "./views/state";

export interface ClientOptions {
  /**
   * True, the default, keeps a socket open, scans, and delivers by itself. With false, as on the
   * command line, changes move only when `sync` is called.
   */
  background?: boolean;
}

export interface Client {
  store: StoreApi<ClientState>;
  /** Opens the stored session, if any. Resolves once all of it is loaded; call again after `unreadable`. */
  start(): Promise<void>;
  /** Ends all activity. Nothing is lost, since every change is stored before it is acted on. */
  stop(): Promise<void>;
  /**
   * Tries once, now, to exchange everything with the server and the locks in range, or only with
   * the locks named. It does not reject for being offline or out of range.
   */
  sync(lockIds?: string[]): Promise<void>;
  /** Scanning stops in the background, and a return to the foreground syncs. */
  setForeground(active: boolean): void;
  /** The server's time where it is known, else the device's. */
  now(): number;
  /** Online. Gives up the locks and gateways, then erases the account there and on this device. */
  deleteAccount(request: AccountDeletion): Promise<void>;
  auth: AuthActions;
  account: AccountActions & CredentialActions;
  pairing: PairingActions;
  locks: LockActions;
  lockdown: LockdownActions;
  groups: GroupActions;
  grants: GrantActions & GrantQueries;
  people: PeopleActions;
  everyone: Everyone;
  passes: PassActions;
  imports: ImportActions;
  instant: InstantActions;
  logs: LogActions;
  gateways: GatewayActions;
  hubs: HubActions;
  transfers: TransferActions;
  blocks: BlockActions;
  helpers: HelperActions;
}

export function createClient(ports: ClientPorts, options: ClientOptions = {}): Client {
  const store = createStore<ClientState>(() => ({
    ...EMPTY_FLEET,
    phase: "loading",
    storageProblem: null,
    expiredEmail: null,
    radio: ports.radio?.state() ?? "unsupported",
  }));
  const sessions = new Sessions(ports, store, options.background ?? true);
  const current = (): ActionContext => sessions.current().actionContext;
  return {
    store,
    start: () => sessions.resume(),
    stop: () => sessions.close(),
    sync: async (lockIds) => sessions.open?.sync(lockIds),
    setForeground: (active) => sessions.setForeground(active),
    now: () => sessions.open?.storage.now() ?? ports.clock.now(),
    async deleteAccount(request) {
      await deleteAccount(sessions, request);
      // The socket can close before the reply comes, which looks like an expired session.
      store.setState({ expiredEmail: null });
    },
    auth: createAuthActions(ports, sessions),
    account: { ...createAccountActions(current), ...createCredentialActions(current) },
    pairing: createPairingActions(current),
    locks: createLockActions(current),
    lockdown: createLockdownActions(current),
    groups: createGroupActions(current),
    grants: {
      ...createGrantActions(current),
      ...createGrantQueries(() => sessions.current().viewContext, store.getState),
    },
    people: createPeopleActions(current),
    everyone: createEveryone(() => sessions.open?.viewContext, store.getState),
    passes: createPassActions(current),
    imports: createImportActions(current),
    instant: createInstantActions(current),
    logs: createLogActions(current),
    gateways: createGatewayActions(current),
    hubs: createHubActions(current),
    transfers: createTransferActions(current),
    blocks: createBlockActions(current),
    helpers: createHelperActions(current),
  };
}
