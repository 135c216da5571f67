const mockSdk = { getCrashlytics: jest.fn(), recordError: jest.fn(), setUserId: jest.fn() };
jest.mock("@react-native-firebase/crashlytics", () => mockSdk);

const PRIVATE = "PIN 482915 of ann@example.com\n    at Storage A, bay:4:12";
const sendFatal = jest.fn();
const settled = () => new Promise((resolve) => setTimeout(resolve));
const sentText = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

function launch({ crashReports }) {
  jest.resetModules();
  jest.doMock("@/constants/app", () => ({ BUILD: { crashReports } }));
  const reports = require("@/platform/crashReports");
  reports.startCrashReports();
  return reports;
}

beforeEach(() => {
  jest.resetAllMocks();
  global.__DEV__ = false;
  let handler;
  global.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (set) => (handler = set),
  };
  // As the real one does when it is first asked for.
  mockSdk.getCrashlytics.mockImplementation(() => (ErrorUtils.setGlobalHandler(sendFatal), "sdk"));
});

afterEach(() => (global.__DEV__ = true));

test("a report has the account id, the kind of error and its place, and nothing it quoted", async () => {
  const { reportError, setCrashAccount } = launch({ crashReports: true });
  setCrashAccount("account-1");
  reportError(new TypeError(PRIVATE, { cause: PRIVATE }));
  reportError(PRIVATE);
  await settled();

  expect(mockSdk.setUserId).toHaveBeenCalledWith("sdk", "account-1");
  const sent = mockSdk.recordError.mock.calls.map(([, error]) => error);
  expect(sent.map(({ message }) => message)).toEqual(["TypeError", "Error"]);
  expect(sent[0].stack).toContain("crashReports.test.ts");
  expect(sent.map(sentText).join()).not.toMatch(/482915|ann@|Storage A/);
});

test("a fatal error is stripped before Crashlytics' own handler sees it", () => {
  launch({ crashReports: true });
  ErrorUtils.getGlobalHandler()(new Error(PRIVATE), true);
  const [error, fatal] = sendFatal.mock.calls[0];
  expect(fatal).toBe(true);
  expect(sentText(error)).not.toMatch(/482915|ann@|Storage A/);
});

test("a build without Firebase never touches it", async () => {
  launch({ crashReports: false }).reportError(new Error());
  await settled();
  expect(mockSdk.getCrashlytics).not.toHaveBeenCalled();
  expect(mockSdk.recordError).not.toHaveBeenCalled();
});

test("a report that fails does not stop the next", async () => {
  const { reportError } = launch({ crashReports: true });
  mockSdk.recordError.mockRejectedValueOnce(new Error("unreachable"));
  reportError(new Error());
  reportError(new Error());
  await settled();
  expect(mockSdk.recordError).toHaveBeenCalledTimes(2);
});
