// Hermes cannot give a time zone's offset, which makes every door time NaN. The order matters.
import "@formatjs/intl-getcanonicallocales/polyfill.js";
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-numberformat/polyfill.js";
import "@formatjs/intl-numberformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/en.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
import { timeZoneSchema } from "@smartlock/domain";
import { deviceTimeZone } from "./device";

// Left alone, the polyfill takes the phone to be in UTC.
const polyfill: { __setDefaultTimeZone?(zone: string): void } & object = Intl.DateTimeFormat;
const zone = timeZoneSchema.safeParse(deviceTimeZone());
if (zone.success) polyfill.__setDefaultTimeZone?.(zone.data);
