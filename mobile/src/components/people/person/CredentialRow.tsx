import type { ClientState, CredentialView, PersonView } from "@smartlock/client";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { changePeople } from "@/components/grants/outcome";
import { METHODS } from "@/components/grants/methods";
import { Button, ListRow, useConfirm } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { nameLocks } from "../peopleWords";

function describe(credential: CredentialView, locks: ClientState["locks"]): string {
  const { removed, everywhere, kind, lock_ids, waiting_lock_ids } = credential;
  const waiting = nameLocks(waiting_lock_ids, locks);
  if (removed) return `Still opens ${waiting}.`;
  const confirmed =
    everywhere && lock_ids.length > 1
      ? countOf(lock_ids.length, "lock")
      : nameLocks(lock_ids, locks);
  return compact([
    confirmed && `On ${confirmed}${everywhere ? "" : " only"}.`,
    waiting && `Not yet on ${waiting}.`,
    !confirmed && !waiting && "On no lock now.",
    !everywhere && kind === "nfc" && "Add it once more to put it on all their locks.",
  ]).join(" ");
}

interface Props {
  person: PersonView;
  credential: CredentialView;
}

export function CredentialRow({ person, credential }: Props): ReactElement {
  const { kind, label, removed, ids } = credential;
  const client = useClient();
  const confirm = useConfirm();
  const detail = useClientState(({ locks }) => describe(credential, locks));
  const verb = kind === "nfc" ? "Report lost" : "Remove";

  const remove = useAction(async () => {
    const sure = await confirm({
      title: `Take ${label} off every lock?`,
      message: `${person.name} keeps their doors and times. If you want it back later, add it again.`,
      confirmLabel: verb,
      danger: true,
    });
    if (!sure) return;
    await changePeople(client, [person.id], { title: `Take ${label} off every lock` }, () =>
      client.people.edit(person.id, { remove_credentials: ids })
    );
  });

  return (
    <ListRow
      icon={METHODS[kind].icon}
      tone={removed ? "danger" : undefined}
      label={removed ? `${label} (removed)` : label}
      detail={detail}
      trailing={
        !removed && (
          <Button
            label={verb}
            spokenLabel={`${verb}: ${label}`}
            variant="quiet"
            compact
            onPress={remove.run}
          />
        )
      }
    />
  );
}
