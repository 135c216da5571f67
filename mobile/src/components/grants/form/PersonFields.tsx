import type { Person } from "@smartlock/client";
import { foldName } from "@smartlock/domain";
import { partition } from "es-toolkit";
import { useState, type ReactElement } from "react";
import {
  Button,
  Card,
  IconButton,
  ListRow,
  OptionPicker,
  ProblemLine,
  Text,
} from "@/components/ui";
import { countOf } from "@/utils/countOf";
import { FormTextField } from "./FormTextField";
import { currentGrants } from "./startingValues";
import type { GrantForm } from "./useGrantForm";

const SUGGESTIONS = 3;
const SUGGEST_FROM_LETTERS = 2;

function describe(person: Person): string {
  const locks = currentGrants(person).length;
  const stillOpens = person.grants.some(({ past }) => !past);
  const none = stillOpens ? "Revoked, but still opens a door" : "No access now";
  const access = locks > 0 ? countOf(locks, "lock") : none;
  return [person.contact ?? person.invite_email, access].filter(Boolean).join(" · ");
}

function nameHint({ grant, person, values, baseline }: GrantForm): string | undefined {
  const others = currentGrants(person).filter(({ id }) => id !== grant?.id).length;
  const changed = values.name !== baseline.name || values.contact !== baseline.contact;
  if (!changed || others === 0) return undefined;
  return `The name and contact also change at this person's ${countOf(others, "other lock")}.`;
}

export function PersonField({ form }: { form: GrantForm }): ReactElement {
  const { grant, lockIds, people, person, values } = form;
  const [picking, setPicking] = useState(false);

  if (person && !grant) {
    return (
      <>
        <Card>
          <ListRow
            icon="person-circle"
            label={person.name}
            detail={describe(person)}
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
        <ProblemLine message={form.errors.holder_name} />
      </>
    );
  }

  const onlyLock = lockIds.length === 1 ? lockIds[0] : null;
  const [here, elsewhere] = partition(grant ? [] : people, (one) =>
    currentGrants(one).some(({ lock_id }) => lock_id === onlyLock)
  );
  const typed = foldName(values.name);
  const matches =
    typed.length < SUGGEST_FROM_LETTERS
      ? []
      : elsewhere.filter(({ name }) => ` ${foldName(name)}`.includes(` ${typed}`));
  const namesake = here.find(({ name }) => foldName(name) === typed);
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
          elsewhere.length > 0 && (
            <IconButton
              icon="people-outline"
              label="Choose an existing person"
              tone="accent"
              onPress={() => setPicking(true)}
            />
          )
        }
      />
      {matches.length > 0 && (
        <Card>
          <Text variant="small" tone="muted">
            Someone you already know? Choose them, or carry on to add a new person.
          </Text>
          {matches.slice(0, SUGGESTIONS).map((match) => (
            <ListRow
              key={match.id}
              icon="person-circle-outline"
              label={match.name}
              detail={describe(match)}
              onPress={() => form.choosePerson(match)}
            />
          ))}
        </Card>
      )}
      {picking && (
        <OptionPicker
          title="Choose a person"
          options={elsewhere.map((one) => ({ value: one, label: one.name, detail: describe(one) }))}
          onChange={form.choosePerson}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function ContactField({ form }: { form: GrantForm }): ReactElement | null {
  if (form.person && !form.grant) return null;
  return (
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
  );
}
