import { findPass, findPerson, type PassView, type PersonView } from "@smartlock/client";
import { isKnownZone } from "@smartlock/domain";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { InstantCodeOffer, ReachReminder } from "@/components/grants/form/InstantCodeOffer";
import { LockLimits } from "@/components/grants/form/LockLimits";
import { ScheduleFields } from "@/components/grants/form/ScheduleFields";
import { METHODS, methodsOf } from "@/components/grants/methods";
import { UNKNOWN_ZONE } from "@/components/grants/wording";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ProblemLine,
  Screen,
  Section,
  SwitchRow,
} from "@/components/ui";
import { ChosenLocks } from "../ChosenLocks";
import { nameLocks } from "../peopleWords";
import { usePacedFleet } from "../usePacedFleet";
import { ChooseDoorsStep } from "./ChooseDoorsStep";
import { useAccessEditor } from "./useAccessEditor";

const TITLE = "Edit access";

interface Props {
  person: PersonView;
  pass: PassView;
  /** Names the doors that have times or methods of their own. */
  exceptions: string;
}

function AccessForm({ person, pass, exceptions }: Props): ReactElement {
  const { choice, errors, save, revoke, ...form } = useAccessEditor(person, pass);
  const [choosing, setChoosing] = useState(false);
  const header = { title: TITLE, subtitle: person.name };
  const theirMethods = methodsOf(person);

  if (choosing) {
    const done = (): void => setChoosing(false);
    return <ChooseDoorsStep {...header} back={done} choice={choice} onDone={done} />;
  }
  return (
    <Screen
      {...header}
      back
      scroll
      footer={
        <>
          <ReachReminder instant={form.instant} />
          <ProblemLine message={save.error?.message ?? Object.values(errors)[0]} />
          <Button
            label="Save"
            busy={save.busy}
            disabled={choice.doors.lock_ids.length === 0}
            onPress={save.run}
          />
        </>
      }
    >
      <ChosenLocks lockIds={choice.doors.lock_ids} onPress={() => setChoosing(true)} />
      <ScheduleFields
        value={form.schedule}
        onChange={form.setSchedule}
        errors={errors}
        lockIds={choice.doors.lock_ids}
        timeZones={[pass.time_zone]}
      />
      <LockLimits
        lockIds={choice.doors.lock_ids}
        methods={form.methods}
        schedule={form.schedule}
        personId={person.id}
      />
      <InstantCodeOffer instant={form.instant} />
      {exceptions !== "" && (
        <Banner
          tone="warning"
          message={`A change here also replaces the different times or methods at ${exceptions}.`}
        />
      )}
      {theirMethods.length > 0 && (
        <Section title="Methods">
          <Card>
            {theirMethods.map((method) => (
              <SwitchRow
                key={method}
                {...METHODS[method]}
                value={form.methods.includes(method)}
                onChange={() => form.toggleMethod(method)}
              />
            ))}
          </Card>
        </Section>
      )}
      <Button
        label="Revoke this access"
        icon="trash-outline"
        variant="danger"
        compact
        onPress={revoke.run}
      />
    </Screen>
  );
}

export function EditAccessScreen(): ReactElement {
  const params = useLocalSearchParams<{ pass: string }>();
  const fleet = usePacedFleet();
  const pass = findPass(fleet, params.pass);
  const person = pass && findPerson(fleet, pass.person_id);

  if (!pass || !person || pass.revoked) {
    return (
      <Screen back title={TITLE}>
        <OnceLoaded what="this access">
          <EmptyState
            icon="help-circle-outline"
            title="This access has ended"
            message="It was revoked and cannot be changed. Go back and give access again."
          />
        </OnceLoaded>
      </Screen>
    );
  }
  if (!isKnownZone(pass.time_zone)) {
    return (
      <Screen back title={TITLE}>
        <EmptyState icon="globe-outline" title="Update the app" message={UNKNOWN_ZONE} />
      </Screen>
    );
  }
  const exceptions = nameLocks(pass.exception_lock_ids, fleet.locks);
  return <AccessForm person={person} pass={pass} exceptions={exceptions} />;
}
