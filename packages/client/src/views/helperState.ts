/** One person who was asked to carry one group's changes, as the owner sees them. */
export interface HelperView {
  id: string;
  email: string;
  group_id: string;
  group: string;
  status: HelperStatus;
}

export interface HelperStatus {
  kind: "helping" | "no_account" | "stopped" | "asking" | "ending";
  label: string;
  detail: string | null;
}

/** What one owner asks of this account. */
export interface RoundView {
  /** The owner's id. */
  id: string;
  owner_name: string;
  groups: string[];
  /** Urgent ones first and those that are done last; otherwise by group and name. */
  stops: RoundStopView[];
}

export const STOP_STATES = ["urgent", "waiting", "unreported", "done"] as const;

export interface RoundStopView {
  lock_id: string;
  name: string;
  group: string;
  /** `urgent`: what waits ends someone's access. `unreported`: done, but the owner cannot know yet. */
  state: (typeof STOP_STATES)[number];
  needs_visit: boolean;
  label: string;
}
