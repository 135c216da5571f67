import { compareNames, zoneName } from "@smartlock/domain";
import zones from "@vvo/tzdb/raw-time-zones.json";
import { once } from "es-toolkit";
import type { ReactElement } from "react";
import { SelectField, type Option } from "@/components/ui";

// Hermes has no Intl.supportedValuesOf, and people look for their city, which a zone's name may lack.
const listedZones = once((): Option<string>[] =>
  zones
    .map(({ name, countryName, mainCities }) => ({
      value: name,
      label: zoneName(name),
      detail: [countryName, ...mainCities.filter((city) => city !== zoneName(name))].join(", "),
    }))
    .sort((a, b) => compareNames(a.label, b.label))
);

/** Every zone, with `current` first, whether or not the list has it under that name. */
export function timeZoneOptions(current: string): Option<string>[] {
  const listed = listedZones().find(({ value }) => value === current);
  const others = listedZones().filter((option) => option !== listed);
  return [listed ?? { value: current, label: zoneName(current) }, ...others];
}

interface Props {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField(props: Props): ReactElement {
  return (
    <SelectField
      label="Door time zone"
      hint="Access times follow the clock at the door."
      options={timeZoneOptions(props.value)}
      {...props}
    />
  );
}
