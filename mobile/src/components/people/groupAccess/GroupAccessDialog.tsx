import { aboutPerson, findPerson, groupDifferences, type GroupDifference } from "@smartlock/client";
import { compareNames } from "@smartlock/domain";
import { compact, difference, groupBy, union, xor } from "es-toolkit";
import { useEffect, useState, type ReactElement } from "react";
import { FlatList } from "react-native";
import { endGroupReview, useGroupReview } from "@/components/groups/groupReview";
import { Button, Checkbox, Column, Dialog, Divider } from "@/components/ui";
import { useClient } from "@/hooks/useClient";
import { nameLocks } from "../peopleWords";
import { settleLabel } from "./groupAccessWords";
import { useSettleAccess } from "./useSettleAccess";

const keyOf = ({ person_id, change }: GroupDifference): string => `${change} ${person_id}`;

function Review({ lockIds }: { lockIds: ReadonlySet<string> }): ReactElement {
  const client = useClient();
  const settle = useSettleAccess();
  // What is confirmed must be what was shown, so the list does not follow later changes.
  const [fleet] = useState(client.store.getState);
  const [unticked, setUnticked] = useState<string[]>([]);
  const differences = groupDifferences(fleet)
    .filter(({ lock_id }) => lockIds.has(lock_id))
    .sort((a, b) => compareNames(a.change, b.change) || compareNames(a.name, b.name));
  const rows = Object.entries(groupBy(differences, keyOf));
  const sides = Object.entries(groupBy(differences, ({ change }) => change));
  const isTicked = (one: GroupDifference): boolean => !unticked.includes(keyOf(one));

  async function confirm(): Promise<void> {
    if (await settle.run(differences, isTicked)) endGroupReview();
  }

  return (
    <Dialog
      title="Update who has access?"
      message="These people were given a whole group, and its locks have changed."
      scroll={false}
      onClose={endGroupReview}
      actions={
        <>
          <Button label="Not now" variant="outline" grow onPress={endGroupReview} />
          <Button
            label={settleLabel(differences.filter(isTicked))}
            grow
            busy={settle.busy}
            onPress={() => void confirm()}
          />
        </>
      }
    >
      {rows.length > 1 && (
        <Column gap="none">
          {sides.map(([change, all]) => {
            const keys = all.map(keyOf);
            return (
              <Checkbox
                key={change}
                label={sides.length > 1 ? `Everyone who ${change} a door` : "Everyone"}
                checked={all.every(isTicked)}
                onChange={(on) =>
                  setUnticked(on ? difference(unticked, keys) : union(unticked, keys))
                }
              />
            );
          })}
          <Divider />
        </Column>
      )}
      <FlatList
        data={rows}
        persistentScrollbar
        extraData={unticked}
        keyExtractor={([key]) => key}
        initialNumToRender={15}
        renderItem={({ item: [key, theirs] }) => {
          const { name, change, person_id } = theirs[0]!;
          const hasNamesake = differences.some(
            (one) => one.name === name && one.person_id !== person_id
          );
          const about = hasNamesake && aboutPerson(findPerson(fleet, person_id)!);
          const doors = nameLocks(
            theirs.map(({ lock_id }) => lock_id),
            fleet.locks
          );
          return (
            <Checkbox
              label={name}
              detail={compact([`${change === "gains" ? "Gains" : "Loses"} ${doors}`, about]).join(
                " · "
              )}
              checked={!unticked.includes(key)}
              onChange={() => setUnticked(xor(unticked, [key]))}
            />
          );
        }}
      />
    </Dialog>
  );
}

/** Shows who gains and loses the locks that `reviewGroupAccess` names. */
export function GroupAccessDialog(): ReactElement | null {
  const { lockIds } = useGroupReview();
  useEffect(() => endGroupReview, []);
  return lockIds && <Review lockIds={lockIds} />;
}
