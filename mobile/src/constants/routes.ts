// The root stack's routes. One that is in no list would be open to all, so a test checks them.
// The first of each list is where its users land.
export const SIGNED_IN_ROUTES = [
  "(tabs)",
  "add-lock",
  "add-locks",
  "attention",
  "edit-access",
  "give-access",
  "groups",
  "helpers",
  "import",
  "lock/[id]",
  "lockdown",
  "lost-phone",
  "person/[id]",
  "round/[id]",
  "settings",
  "transfer",
];

export const SIGNED_OUT_ROUTES = ["sign-in", "forgot-password"];

/** The stores link to these. */
export const OPEN_ROUTES = ["privacy", "delete-account"];
