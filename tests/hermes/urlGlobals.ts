// Expo's URL, which needs the other globals as it loads.
import { URL, URLSearchParams } from "whatwg-url-minimum";

Object.assign(globalThis, { URL, URLSearchParams });
