import { extensibleGrants, standingGrants, type GrantView, type Person } from "@smartlock/client";
import { isKnownZone } from "@smartlock/domain";
import { compact, partition } from "es-toolkit";
import { router } from "expo-router";
import { useState, type ComponentProps, type ReactElement } from "react";
import { View } from "react-native";
import { useShareGrants } from "@/components/grants/useShareGrants";
import { UNKNOWN_ZONE } from "@/components/grants/wording";
import { Button, Row, useConfirm, useToast } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";
import { ExtendDialog } from "./ExtendDialog";

/** A change that has been saved for these grants, and that their locks have yet to confirm. */
export interface Outcome {
  title: string;
  grantIds: string[];
}

const idsOf = (grants: GrantView[]): string[] => grants.map(({ id }) => id);
const locksOf = (grants: GrantView[]): string => countOf(grants.length, "lock");

interface Props {
  person: Person;
  onOutcome: (outcome: Outcome) => void;
}

export function PersonActions({ person, onOutcome }: Props): ReactElement {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const share = useShareGrants();
  const [extending, setExtending] = useState(false);
  const standing = standingGrants(person);
  const [paused, running] = partition(standing, (grant) => grant.paused);
  const withPin = standing.filter(({ methods }) => methods.includes("pin"));
  const extensible = extensibleGrants(person, client.now());

  const setPaused = useAction(async (grants: GrantView[], pause: boolean) => {
    const verb = pause ? "Pause" : "Resume";
    const sure = await confirm({
      title: `${verb} everywhere?`,
      message: `${person.name} ${pause ? "cannot" : "can again"} open ${locksOf(grants)}, each as soon as it syncs.`,
      confirmLabel: verb,
    });
    if (!sure) return;
    await client.grants.edit(idsOf(grants), { paused: pause });
    onOutcome({ title: `${verb} everywhere`, grantIds: idsOf(grants) });
  });
  const replacePin = useAction(async () => {
    const sure = await confirm({
      title: "Replace the PIN?",
      message: `${person.name} gets one new PIN for ${locksOf(withPin)}. The old one works at each door until its lock syncs.`,
      confirmLabel: "Replace PIN",
    });
    if (!sure) return;
    const minLength = Math.max(...withPin.map(({ pin_length }) => pin_length ?? 0));
    const pin = client.grants.generatePin(
      withPin.map(({ lock_id }) => lock_id),
      { minLength }
    );
    await client.grants.edit(idsOf(withPin), { pin });
    onOutcome({ title: "New PIN", grantIds: idsOf(withPin) });
  });
  const revoke = useAction(async () => {
    const sure = await confirm({
      title: "Revoke everywhere?",
      message: `${person.name} loses access to ${locksOf(standing)}, each as soon as it syncs. This cannot be undone.`,
      confirmLabel: "Revoke",
      danger: true,
    });
    if (!sure) return;
    await client.grants.revoke(idsOf(standing));
    onOutcome({ title: "Revoke everywhere", grantIds: idsOf(standing) });
  });

  function extend(): void {
    const { locks } = client.store.getState();
    const zones = extensible.flatMap(({ lock_id }) => locks.get(lock_id)?.time_zone ?? []);
    if (zones.every(isKnownZone)) setExtending(true);
    else toast(UNKNOWN_ZONE, { tone: "danger" });
  }

  const hasEnd = extensible.some(({ valid_to }) => valid_to !== null);
  const tiles: (ComponentProps<typeof Button> | false)[] = [
    withPin.length > 0 && {
      label: "Share PIN",
      icon: "share-outline",
      variant: "primary",
      onPress: () => share.run(idsOf(withPin)),
    },
    {
      label: standing.length > 0 ? "Add locks" : "Give access",
      icon: "add",
      variant: "tinted",
      onPress: () => router.push({ pathname: "/give-access", params: { person: person.id } }),
    },
    extensible.length > 0 && {
      label: hasEnd ? "Extend" : "Set end date",
      icon: "calendar-outline",
      onPress: extend,
    },
    withPin.length > 0 && { label: "New PIN", icon: "keypad-outline", onPress: replacePin.run },
    running.length > 0 && {
      label: "Pause all",
      icon: "pause-outline",
      onPress: () => setPaused.run(running, true),
    },
    paused.length > 0 && {
      label: "Resume all",
      icon: "play-outline",
      onPress: () => setPaused.run(paused, false),
    },
    standing.length > 0 && {
      label: "Revoke all",
      icon: "trash-outline",
      variant: "danger",
      onPress: revoke.run,
    },
  ];

  return (
    <>
      <Row wrap align="stretch">
        {compact(tiles).map((tile) => (
          <View key={tile.label} style={{ flexBasis: "40%", flexGrow: 1 }}>
            <Button variant="outline" compact grow {...tile} />
          </View>
        ))}
      </Row>
      {extending && (
        <ExtendDialog
          grants={extensible}
          onSaved={(grantIds) => onOutcome({ title: "New end date", grantIds })}
          onClose={() => setExtending(false)}
        />
      )}
    </>
  );
}
