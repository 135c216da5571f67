import type { Refusal } from "@smartlock/domain";
import type { ReactElement } from "react";
import { problemOf } from "@/components/forms/FormProblem";
import { TextField } from "@/components/ui";

export const NO_WIFI = { ssid: "", password: "" };

interface Props {
  value: typeof NO_WIFI;
  onChange: (wifi: typeof NO_WIFI) => void;
  error: Refusal | null;
}

export function WifiFields({ value, onChange, error }: Props): ReactElement {
  return (
    <>
      <TextField
        label="Wi-Fi network name"
        value={value.ssid}
        onChangeText={(ssid) => onChange({ ...value, ssid })}
        error={problemOf(error, "ssid")}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <TextField
        label="Wi-Fi password"
        hint="It goes encrypted to the gateway, and nowhere else."
        value={value.password}
        onChangeText={(password) => onChange({ ...value, password })}
        error={problemOf(error, "password")}
        secret
        autoComplete="off"
      />
    </>
  );
}
