export { openDevice } from "./device/openDevice";
export { startDemo } from "./hosting/demo";
