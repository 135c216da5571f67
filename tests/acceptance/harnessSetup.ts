// Runs anew for each test file, whereas the files of one worker share the harness.
import { afterAll } from "vitest";
import { closeBrowser } from "./harnessBrowser";

afterAll(closeBrowser);
