import type { PropsWithChildren, ReactElement } from "react";
import { Button, Dialog } from "@/components/ui";
import type { Action } from "@/hooks/useAction";
import { FormProblem } from "./FormProblem";

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  submitLabel?: string;
  submit: Action<[]>;
  /** The fields that show their own problems. */
  fields?: string[];
  onClose: () => void;
}

/** A short form that stays open, with what was typed, while it saves and when saving fails. */
export function FormDialog(props: Props): ReactElement {
  const { title, message, submitLabel = "Save", submit, fields, onClose, children } = props;
  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => submit.busy || onClose()}
      actions={
        <>
          <Button label="Cancel" variant="outline" grow disabled={submit.busy} onPress={onClose} />
          <Button label={submitLabel} grow busy={submit.busy} onPress={submit.run} />
        </>
      }
    >
      {children}
      <FormProblem error={submit.error} fields={fields} />
    </Dialog>
  );
}
