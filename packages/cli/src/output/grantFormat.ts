import {
  firstUseBy,
  type AccessView,
  type Client,
  type ClientState,
  type GrantView,
} from "@smartlock/client";
import { describeSchedule, formatPin, type Method } from "@smartlock/domain";
import type { Format } from "./printer";
import { localZone, recordOf, scheduleRecord } from "./records";

const METHOD_NAMES: Record<Method, string> = {
  pin: "PIN",
  nfc: "NFC",
  fingerprint: "fingerprint",
  ble: "Bluetooth",
};

export function grantFormat({
  client,
  state,
}: {
  client: Client;
  state(): ClientState;
}): Format<GrantView> {
  const viewerZone = localZone();
  return {
    record: (grant) => ({
      ...recordOf(grant, [
        "id",
        "lock_id",
        "person_id",
        "pass_id",
        "holder_name",
        "contact",
        "account_id",
        "invite_email",
        "methods",
        "state",
        "paused",
        "slot_no",
        "synced",
        "still_opens",
        "sync_error",
        "shared_at",
        "created_at",
      ]),
      ...scheduleRecord(grant),
      lock_name: state().locks.get(grant.lock_id)?.name,
      pin: client.grants.pinOf(grant.id),
      instant: grant.instant !== undefined,
      ...recordOf({ first_use_by: firstUseBy(grant), used_at: grant.held?.used_at ?? null }, [
        "first_use_by",
        "used_at",
      ]),
      status: grant.status.label,
      status_detail: grant.status.detail,
      notices: grant.notices.map(({ text }) => text),
    }),
    row(grant) {
      const lock = state().locks.get(grant.lock_id);
      const pin = client.grants.pinOf(grant.id);
      return {
        ID: grant.id,
        Lock: lock?.name,
        Name: grant.holder_name,
        Contact: grant.contact,
        Methods: grant.methods
          .map(
            (method) => METHOD_NAMES[method] + (method === "pin" && pin ? ` ${formatPin(pin)}` : "")
          )
          .join(", "),
        Valid: lock && describeSchedule(grant, lock.time_zone, viewerZone),
        Status: grant.status.label,
        Notes: [grant.status.detail, ...grant.notices.map(({ text }) => text)]
          .filter(Boolean)
          .join(" "),
      };
    },
  };
}

/** The stored state, as the owner's record has it. `status` says whether the access opens now. */
function accessState({ revoked, past, synced }: AccessView): string {
  if (past) return revoked ? "revoked" : "expired";
  return synced ? "active" : "pending_sync";
}

/** A grant as its app user sees it. */
export const accessFormat: Format<AccessView> = {
  record: (access) => ({
    ...recordOf(access, ["id", "lock_id", "methods", "paused", "synced"]),
    ...scheduleRecord(access),
    lock_name: access.lock.name,
    state: accessState(access),
    status: access.status.label,
  }),
  row: (access) => ({
    Lock: access.lock.name,
    Methods: access.methods.map((method) => METHOD_NAMES[method]).join(", "),
    Valid: describeSchedule(access, access.lock.time_zone, localZone()),
    Status: access.status.label,
  }),
};
