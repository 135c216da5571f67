import { PIN_LENGTH, pinLengthsAt } from "@smartlock/domain";
import { range } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { Button, IconButton, TextField } from "@/components/ui";
import { useClient, useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { MaskedPin } from "../MaskedPin";
import { FormTextField } from "./FormTextField";
import { PinGeneratorDialog } from "./PinGeneratorDialog";
import type { GrantForm } from "./useGrantForm";

// The mask drops the rest silently. One digit too many gets through, so that a PIN that is too
// long is refused, not saved cut short.
const DIGITS = Array<RegExp>(PIN_LENGTH.max + 1).fill(/\d/);

export function PinField({ form }: { form: GrantForm }): ReactElement {
  const { grant, person, lockIds, values, baseline } = form;
  const client = useClient();
  const matterLocks = useClientState(({ locks }) =>
    lockIds.flatMap((id) => locks.get(id) ?? []).filter(({ hub }) => hub)
  );
  const { min, max } = pinLengthsAt(matterLocks);
  const [replacing, setReplacing] = useState(false);
  const [generating, setGenerating] = useState(false);
  const hadPin = grant !== undefined && baseline.methods.includes("pin");
  const kept = hadPin && values.pin === baseline.pin;
  const taken = kept && grant.sync_error === "duplicate";

  function hint(): string {
    const elsewhere = person?.lock_ids.filter((id) => id !== grant?.lock_id).length ?? 0;
    if (person && !hadPin && client.people.pinOf(person.id) === values.pin) {
      return `The PIN that ${person.name} already has.`;
    }
    if (elsewhere > 0 && !kept) {
      return grant
        ? `It also replaces their PIN at ${countOf(elsewhere, "other lock")}.`
        : "For this access only. Nothing changes at their other doors.";
    }
    if (hadPin && !kept) return "The old PIN works until the lock has this one.";
    const digits = `${min < max ? `${min} to ${max}` : min} digits`;
    // Other makers' keypads end a PIN in their own ways.
    return matterLocks.length > 0 ? `${digits}.` : `${digits}, then # at the door.`;
  }

  if (!values.methods.includes("pin")) {
    // It keeps its room, so that the switch further down does not move under the thumb.
    return <TextField label="No PIN" value="" hint="Switch it on under Methods." readOnly />;
  }

  if (form.instant.chosen) {
    return (
      <TextField
        label="PIN"
        value="Instant code"
        hint="Its ten digits are made when you save."
        readOnly
      />
    );
  }

  if (kept && !taken && !replacing) {
    return (
      <>
        {values.pin !== "" && <MaskedPin pin={values.pin} />}
        <Button
          label="Replace PIN"
          icon="refresh"
          variant="tinted"
          compact
          onPress={() => {
            setReplacing(true);
            form.change({
              pin: client.grants.generatePin(lockIds, { minLength: grant.pin_length ?? 0 }),
            });
          }}
        />
      </>
    );
  }

  return (
    <>
      <FormTextField
        form={form}
        field="pin"
        label="PIN"
        hint={hint()}
        error={taken ? grant.status.detail : null}
        value={values.pin}
        onChangeText={(pin) => {
          setReplacing(true);
          form.change({ pin });
        }}
        mask={DIGITS}
        code
        keyboardType="number-pad"
        selectTextOnFocus
        trailing={
          <IconButton
            icon="dice-outline"
            label="Generate a PIN"
            tone="accent"
            onPress={() => setGenerating(true)}
          />
        }
      />
      {generating && (
        <PinGeneratorDialog
          lengths={range(min, max + 1)}
          lockIds={lockIds}
          onUse={(pin) => form.change({ pin })}
          onClose={() => setGenerating(false)}
        />
      )}
    </>
  );
}
