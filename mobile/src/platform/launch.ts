import { preventAutoHideAsync } from "expo-splash-screen";
import { reportError, startCrashReports } from "./crashReports";

startCrashReports();
preventAutoHideAsync().catch(reportError);
