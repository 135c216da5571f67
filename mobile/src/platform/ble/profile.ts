import { hardwareIdSchema } from "@smartlock/domain";
import { fromBase64, fromUtf8, type Advert } from "@smartlock/protocol";

export const SERVICE = "5a1c0001-7e3b-4c52-9d6f-8b0e4a27c1d3";
/** Written with response, one packet a write. */
export const TO_DEVICE = "5a1c0002-7e3b-4c52-9d6f-8b0e4a27c1d3";
/** Notifies, one packet a value. */
export const FROM_DEVICE = "5a1c0003-7e3b-4c52-9d6f-8b0e4a27c1d3";

const SETUP_FLAG = 0x01;
const GATEWAY_FLAG = 0x02;
const HARDWARE_ID_AT = 5;

/**
 * Reads the manufacturer data of a scan response: company id (2 bytes), flags (1), news (2, little
 * endian), then the hardware ID. The system's own device id will not do: it differs between phones.
 */
export function readAdvert(manufacturerData: string | null, rssi: number | null): Advert | null {
  const bytes = fromBase64(manufacturerData ?? "");
  const hardwareId = hardwareIdSchema.safeParse(fromUtf8(bytes.subarray(HARDWARE_ID_AT)));
  if (!hardwareId.success) return null;
  const [, , flags = 0, newsLow = 0, newsHigh = 0] = bytes;
  return {
    hardware_id: hardwareId.data,
    kind: flags & GATEWAY_FLAG ? "gateway" : "lock",
    setup: Boolean(flags & SETUP_FLAG),
    news: newsLow | (newsHigh << 8),
    // iOS reports 127 when it has no reading.
    rssi: rssi !== null && rssi < 0 ? rssi : -100,
  };
}
