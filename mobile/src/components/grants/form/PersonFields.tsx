import { describePerson, type PersonView } from "@smartlock/client";
import { foldName, isSameContact } from "@smartlock/domain";
import { useState, type ReactElement } from "react";
import {
  Banner,
  Button,
  Card,
  IconButton,
  ListRow,
  OptionPicker,
  ProblemLine,
  Text,
} from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { personOptions } from "../describePerson";
import { FormTextField } from "./FormTextField";
import type { GrantForm } from "./useGrantForm";

const SUGGESTIONS = 3;
const SUGGEST_FROM_LETTERS = 2;

function nameHint({ grant, person, values, baseline }: GrantForm): string | undefined {
  const others = person?.lock_ids.filter((id) => id !== grant?.lock_id).length ?? 0;
  const changed = values.name !== baseline.name || values.contact !== baseline.contact;
  if (!changed || others === 0) return undefined;
  return `The name and contact also change at this person's ${countOf(others, "other lock")}.`;
}

function Suggestions({
  form,
  matches,
}: {
  form: GrantForm;
  matches: PersonView[];
}): ReactElement | null {
  const locks = useClientState((state) => state.locks);
  if (matches.length === 0) return null;
  return (
    <Card>
      <Text variant="small" tone="muted">
        Someone you already know? Choose them, or carry on to add a new person.
      </Text>
      {matches.slice(0, SUGGESTIONS).map((match) => (
        <ListRow
          key={match.id}
          icon="person-circle-outline"
          label={match.name}
          detail={describePerson(match, locks)}
          onPress={() => form.choosePerson(match)}
        />
      ))}
    </Card>
  );
}

export function PersonField({ form }: { form: GrantForm }): ReactElement {
  const { grant, person, values } = form;
  const locks = useClientState((state) => state.locks);
  const [picking, setPicking] = useState(false);

  if (person && !grant) {
    return (
      <>
        <Card>
          <ListRow
            icon="person-circle"
            label={person.name}
            detail={describePerson(person, locks)}
            trailing={
              <Button
                label="Change"
                spokenLabel="Change person"
                variant="quiet"
                compact
                onPress={() => form.choosePerson(undefined)}
              />
            }
          />
        </Card>
        {person.paused && (
          <Banner
            tone="warning"
            message={`${person.name} is paused, so this opens nothing until you resume them.`}
          />
        )}
        <ProblemLine message={form.errors.holder_name} />
      </>
    );
  }

  const people = grant ? [] : form.people;
  const typed = foldName(values.name);
  const matches =
    typed.length < SUGGEST_FROM_LETTERS
      ? []
      : people.filter(({ name }) => ` ${foldName(name)}`.includes(` ${typed}`));
  const namesake = matches.find(
    ({ name, lock_ids }) => foldName(name) === typed && lock_ids.includes(form.atLockId ?? "")
  );
  const namesakeHint =
    namesake && `${namesake.name} already has access here. This adds another person of that name.`;

  return (
    <>
      <FormTextField
        form={form}
        field="holder_name"
        label="Name"
        value={values.name}
        onChangeText={(name) => form.change({ name })}
        autoCapitalize="words"
        hint={grant ? nameHint(form) : namesakeHint}
        trailing={
          people.length > 0 && (
            <IconButton
              icon="people-outline"
              label="Choose an existing person"
              tone="accent"
              onPress={() => setPicking(true)}
            />
          )
        }
      />
      <Suggestions form={form} matches={matches} />
      {picking && (
        <OptionPicker
          title="Choose a person"
          options={personOptions(people, locks)}
          onChange={form.choosePerson}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function ContactField({ form }: { form: GrantForm }): ReactElement | null {
  if (form.person && !form.grant) return null;
  const people = form.grant ? [] : form.people;
  const matches = people.filter(({ contact }) => isSameContact(contact, form.values.contact));
  return (
    <>
      <FormTextField
        form={form}
        field="contact"
        label="Contact (optional)"
        placeholder="Phone number or e-mail"
        value={form.values.contact}
        onChangeText={(contact) => form.change({ contact })}
        keyboardType="email-address"
        autoCapitalize="none"
      />
      <Suggestions form={form} matches={matches} />
    </>
  );
}
