import type { ReactElement } from "react";
import { Section } from "@/components/ui";
import { MethodFields } from "./MethodFields";
import { ContactField, PersonField } from "./PersonFields";
import { PinField } from "./PinField";
import { ScheduleFields } from "./ScheduleFields";
import type { GrantForm } from "./useGrantForm";

/** Name, PIN and times fit a small phone together, so that nobody saves without seeing the times. */
export function GrantFields({ form }: { form: GrantForm }): ReactElement {
  return (
    <>
      <PersonField form={form} />
      <PinField form={form} />
      <ScheduleFields
        value={form.values.schedule}
        onChange={(schedule) => form.change({ schedule })}
        errors={form.errors}
        timeZones={form.timeZones}
      />
      <ContactField form={form} />
      <Section title="Methods">
        <MethodFields form={form} />
      </Section>
    </>
  );
}
