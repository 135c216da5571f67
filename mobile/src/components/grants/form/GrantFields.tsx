import type { ReactElement } from "react";
import { Section } from "@/components/ui";
import { MethodFields } from "./MethodFields";
import { PersonFields } from "./PersonFields";
import { ScheduleFields } from "./ScheduleFields";
import type { GrantForm } from "./useGrantForm";

export function GrantFields({ form }: { form: GrantForm }): ReactElement {
  return (
    <>
      <Section title="Person">
        <PersonFields form={form} />
      </Section>
      <Section title="Methods">
        <MethodFields form={form} />
      </Section>
      <Section title="Schedule">
        <ScheduleFields
          value={form.values.schedule}
          onChange={(schedule) => form.change({ schedule })}
          errors={form.errors}
          timeZones={form.timeZones}
        />
      </Section>
    </>
  );
}
