import { Refusal } from "@smartlock/domain";
import { DeviceError, isLinkProblem, LinkError, type DeviceErrorCode } from "@smartlock/protocol";

export function isOutOfRange(error: unknown): boolean {
  return error instanceof LinkError && error.code === "out_of_range";
}

function deviceRefusal(code: DeviceErrorCode, device: string): Refusal {
  switch (code) {
    case "not_in_setup":
      return new Refusal(
        "taken",
        `This ${device} is not in setup mode. Someone else may have paired it; reset it to pair it here.`
      );
    case "wifi_password":
      return new Refusal(code, "The Wi-Fi password is wrong.", "password");
    case "wifi_not_found":
      return new Refusal(code, "The gateway cannot find this Wi-Fi network.", "ssid");
    case "storage":
      return new Refusal(
        code,
        `The ${device} could not save the change. Check its power and try again.`
      );
    case "malformed":
      return new Refusal(code, `The ${device} did not understand. Try again.`);
  }
}

/** Words a failure of the radio for the user; any other error passes through. */
export function explainLinkProblem(error: unknown, device: "lock" | "gateway"): unknown {
  if (error instanceof DeviceError) return deviceRefusal(error.code, device);
  if (isOutOfRange(error)) {
    return new Refusal("out_of_range", `The ${device} is out of range. Move closer and try again.`);
  }
  return isLinkProblem(error)
    ? new Refusal(
        "link_lost",
        `The connection to the ${device} was lost. Move closer and try again.`
      )
    : error;
}
