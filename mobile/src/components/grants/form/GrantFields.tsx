import type { ReactElement, ReactNode } from "react";
import { Section } from "@/components/ui";
import { InstantCodeOffer } from "./InstantCodeOffer";
import { LockLimits } from "./LockLimits";
import { MethodFields } from "./MethodFields";
import { ContactField, PersonField } from "./PersonFields";
import { PinField } from "./PinField";
import { ScheduleFields } from "./ScheduleFields";
import type { GrantForm } from "./useGrantForm";

interface Props {
  form: GrantForm;
  /** Other doors that get these times too. */
  underTimes?: ReactNode;
}

/** Name, PIN and times fit a small phone together, so that nobody saves without seeing the times. */
export function GrantFields({ form, underTimes }: Props): ReactElement {
  const { chosen, doors } = form.instant;
  return (
    <>
      <PersonField form={form} />
      <PinField form={form} />
      <ScheduleFields
        value={form.values.schedule}
        onChange={(schedule) => form.change({ schedule })}
        errors={form.errors}
        lockIds={form.lockIds}
        timeZones={form.timeZones}
        readBack={!chosen || doors.filter(({ offer }) => offer).length < form.lockIds.length}
      />
      <LockLimits
        lockIds={form.lockIds}
        methods={form.values.methods}
        schedule={form.values.schedule}
        personId={form.person?.id}
      />
      {underTimes}
      <InstantCodeOffer instant={form.instant} />
      <ContactField form={form} />
      <Section title="Methods">
        <MethodFields form={form} />
      </Section>
    </>
  );
}
