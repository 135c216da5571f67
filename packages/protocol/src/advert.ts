import { hardwareIdSchema } from "@smartlock/domain";
import type { Advert } from "./radio";

/** The one GATT service of a lock or gateway. */
export const SERVICE_UUID = "5a1c0001-752d-44fe-9e4e-edc6dbb82b05";
/** The phone writes packets here, without response. */
export const REQUEST_CHARACTERISTIC_UUID = "5a1c0002-752d-44fe-9e4e-edc6dbb82b05";
/** The device notifies packets here. */
export const REPLY_CHARACTERISTIC_UUID = "5a1c0003-752d-44fe-9e4e-edc6dbb82b05";

/** The company identifier that Bluetooth sets aside for devices whose maker has none yet. */
const COMPANY = [0xff, 0xff];
const FORMAT = 1;
const GATEWAY = 0x01;
const SETUP = 0x02;

/** What a device says of itself. The signal strength is the listener's own measure. */
export type Broadcast = Omit<Advert, "rssi">;

export interface AdvertFields {
  /** In the scan response: the hardware ID. */
  localName: string | null;
  /** In the advert, beside the service UUID: company (2 bytes), format, flags, news (2 bytes). */
  manufacturerData: Uint8Array | null;
}

export function encodeAdvert({ hardware_id, kind, setup, news }: Broadcast): AdvertFields {
  const flags = (kind === "gateway" ? GATEWAY : 0) | (setup ? SETUP : 0);
  return {
    localName: hardware_id,
    manufacturerData: Uint8Array.of(...COMPANY, FORMAT, flags, news >> 8, news),
  };
}

/** Null for another maker's advert, and for one whose scan response has not arrived yet. */
export function decodeAdvert(fields: AdvertFields, rssi: number): Advert | null {
  const name = hardwareIdSchema.safeParse(fields.localName);
  const data = fields.manufacturerData;
  if (!name.success || !data || data.length < 6) return null;
  if ([...COMPANY, FORMAT].some((byte, at) => data[at] !== byte)) return null;
  return {
    hardware_id: name.data,
    kind: data[3]! & GATEWAY ? "gateway" : "lock",
    setup: (data[3]! & SETUP) !== 0,
    news: (data[4]! << 8) | data[5]!,
    rssi,
  };
}
