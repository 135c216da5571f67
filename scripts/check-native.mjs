// Checks all that can be checked of the phone builds without a phone SDK: that the Android and iOS
// bundles export, and that prebuild declares what it should, with and without Firebase files.
// It works in temporary copies of mobile/, and leaves the checkout as it is.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cp, mkdir, mkdtemp, readdir, readFile, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const root = fileURLToPath(new URL("..", import.meta.url));
const APP_ID = "com.example.locks";

const ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "BLUETOOTH",
  "BLUETOOTH_ADMIN",
  "BLUETOOTH_CONNECT",
  "BLUETOOTH_SCAN",
  "INTERNET",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
];
const IOS_PERMISSIONS = [
  "NSBluetoothAlwaysUsageDescription",
  "NSFaceIDUsageDescription",
  // The development client's, which removes it from release builds.
  "NSLocalNetworkUsageDescription",
];
const MADE_UP_FIREBASE_FILES = {
  "google-services.json": JSON.stringify({ project_info: { project_id: "made-up" }, client: [] }),
  "GoogleService-Info.plist": `<plist version="1.0"><dict></dict></plist>`,
};
const NOT_COPIED = ["android", "ios", "dist", ".expo", ...Object.keys(MADE_UP_FIREBASE_FILES)];

async function run(cwd, tool, ...args) {
  const env = {
    ...process.env,
    CI: "1",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    SMARTLOCK_APP_ID: APP_ID,
  };
  const command = join(root, "node_modules/.bin", tool);
  return (await promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;
}

async function checkBundles(folder) {
  const platforms = ["--platform", "android", "--platform", "ios"];
  // Hermes' compiler is not shipped for every processor, and minifying finds no more faults.
  const quick = ["--no-bytecode", "--no-minify", "--output-dir", folder];
  await run(join(root, "mobile"), "expo", "export", ...platforms, ...quick);
  for (const platform of ["android", "ios"]) {
    const bundles = join(folder, "_expo/static/js", platform);
    const code = await readFile(join(bundles, (await readdir(bundles))[0]), "utf8");
    assert(code.includes("startDeviceScan"), `The ${platform} bundle has no Bluetooth`);
    assert(!code.includes("sessionStorage.setItem"), `The ${platform} bundle has a web module`);
  }
  console.log("ok: the Android and iOS bundles export");
}

async function copyApp(folder, files) {
  const app = join(folder, "mobile");
  await mkdir(folder);
  await symlink(join(root, "node_modules"), join(folder, "node_modules"), "junction");
  const filter = (path) => !NOT_COPIED.includes(basename(path));
  await cp(join(root, "mobile"), app, { recursive: true, filter });
  for (const [name, text] of Object.entries(files)) await writeFile(join(app, name), text);
  return app;
}

function checkAndroid(manifest) {
  const declared = manifest.match(/<uses-permission[^>]*>/g).filter((tag) => !/"remove"/.test(tag));
  const byName = Object.fromEntries(declared.map((tag) => [/permission\.(\w+)/.exec(tag)[1], tag]));
  assert.deepEqual(Object.keys(byName).sort(), ANDROID_PERMISSIONS);
  assert.match(byName.BLUETOOTH_SCAN, /neverForLocation/);
  assert.match(byName.ACCESS_FINE_LOCATION, /maxSdkVersion="30"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
}

function checkIos(infoPlist, entitlements, privacyManifest, appDelegate) {
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g).sort(), IOS_PERMISSIONS);
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.doesNotMatch(entitlements, /aps-environment/);
  assert.match(privacyManifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(privacyManifest, /NSPrivacyCollectedDataTypeEmailAddress/);
  assert.match(privacyManifest, /NSPrivacyAccessedAPICategoryFileTimestamp/);
  assert.match(appDelegate, /isExcludedFromBackup = true/);
}

async function checkPrebuild(folder, withFirebase) {
  const app = await copyApp(folder, withFirebase ? MADE_UP_FIREBASE_FILES : {});
  const read = (path) => readFile(join(app, path), "utf8");
  const template = join(root, "node_modules/expo/template.tgz");
  await run(app, "expo", "prebuild", "--no-install", "--template", template);

  checkAndroid(await read("android/app/src/main/AndroidManifest.xml"));
  checkIos(
    await read("ios/SmartLockManager/Info.plist"),
    await read("ios/SmartLockManager/SmartLockManager.entitlements"),
    await read("ios/SmartLockManager/PrivacyInfo.xcprivacy"),
    await read("ios/SmartLockManager/AppDelegate.swift")
  );

  const firebase = {
    gradle: /crashlytics/.test(await read("android/app/build.gradle")),
    appDelegate: /FirebaseApp/.test(await read("ios/SmartLockManager/AppDelegate.swift")),
  };
  for (const platform of ["android", "ios"]) {
    const args = ["react-native-config", "--json", "--platform", platform];
    const { dependencies } = JSON.parse(await run(app, "expo-modules-autolinking", ...args));
    assert(dependencies["react-native-ble-plx"], `Bluetooth is not linked on ${platform}`);
    firebase[platform] = Object.keys(dependencies).some((name) => name.includes("firebase"));
  }
  for (const [place, present] of Object.entries(firebase)) {
    assert.equal(present, withFirebase, `Firebase is ${present ? "in" : "missing from"} ${place}`);
  }
  console.log(`ok: prebuild ${withFirebase ? "with" : "without"} Firebase files`);
}

const scratch = await mkdtemp(join(tmpdir(), "smartlock-native-"));
try {
  await checkPrebuild(join(scratch, "plain"), false);
  await checkPrebuild(join(scratch, "firebase"), true);
  await checkBundles(join(scratch, "bundles"));
} finally {
  await rm(scratch, { recursive: true, force: true });
}
