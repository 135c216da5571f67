import { delay } from "es-toolkit";
import { readEarly } from "./browserDatabase";
import { reportError } from "./crashReports";

/** Another tab may hold the storage, and it takes the app to say so. */
const PATIENCE_MS = 100;

// Loading the router leaves the page no turn in which to ask for records, so that comes first.
void Promise.race([readEarly().catch(reportError), delay(PATIENCE_MS)]).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() would split the bundle.
  require("expo-router/entry");
});
