import {
  createNearbyDoors,
  myDoors,
  myDoorSections,
  type MyDoor,
  type MyDoorSection,
  type RoundView,
} from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { RoundCard } from "@/components/helpers/RoundCard";
import { CardList } from "@/components/lists/CardList";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { EmptyState, Screen, SearchField, Section } from "@/components/ui";
import { BluetoothNotice } from "@/components/unlock/BluetoothNotice";
import { useClientState } from "@/hooks/useClient";
import { AccessCard } from "./AccessCard";
import { DoorRow } from "./DoorRow";

/** From here on the list has a search field, and only the nearest door starts as a whole card. */
const MANY_DOORS = 4;

type Line = { key: string } & (
  | { type: "round"; round: RoundView }
  | { type: "heading"; title: string }
  | { type: "card" | "row"; door: MyDoor }
);

function doorLines(sections: MyDoorSection[], isWhole: (lockId: string) => boolean): Line[] {
  return sections.flatMap(({ key, title, doors }): Line[] => [
    ...(sections.length > 1 ? [{ type: "heading", key, title } as const] : []),
    ...doors.map((door): Line => {
      const key = door.access.lock_id;
      return { type: isWhole(key) ? "card" : "row", key, door };
    }),
  ]);
}

export function MyAccessScreen(): ReactElement {
  const access = useClientState((state) => state.access);
  const rounds = useClientState((state) => state.rounds);
  const email = useClientState((state) => state.account?.email);
  const [nearbyDoors] = useState(createNearbyDoors);
  const nearbyIds = useClientState(nearbyDoors);
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const [query, setQuery] = useState("");

  const searchable = query !== "" || myDoors(access).length >= MANY_DOORS;
  const doors = myDoors(access, query);
  const isWhole = (id: string): boolean =>
    doors.length < MANY_DOORS || id === nearbyIds[0] || openedIds.includes(id);
  const lines = [
    ...(query ? [] : rounds).map((round): Line => ({ type: "round", key: round.id, round })),
    ...doorLines(myDoorSections(doors, nearbyIds), isWhole),
  ];

  function drawLine(line: Line): ReactElement {
    if (line.type === "round") return <RoundCard round={line.round} />;
    if (line.type === "heading") return <Section title={line.title} />;
    if (line.type === "card") return <AccessCard door={line.door} />;
    return (
      <DoorRow
        access={line.door.access}
        onPress={() => setOpenedIds((ids) => [...ids, line.key])}
      />
    );
  }

  return (
    <Screen
      title="My access"
      toolbar={
        searchable && <SearchField label="Search doors" value={query} onChangeText={setQuery} />
      }
    >
      <OfflineBanner />
      {lines.length > 0 ? (
        <CardList
          data={lines}
          subject={query}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          drawRow={drawLine}
          gapAfter={({ type }) => (type === "row" ? "sm" : "md")}
          ListHeaderComponent={
            access.some(({ past }) => !past) ? (
              <BluetoothNotice purpose="to open a door that you are standing at" spaced />
            ) : null
          }
        />
      ) : query ? (
        <EmptyState
          icon="search"
          title="No doors match"
          message="Search by a door’s name, its group or its owner."
        />
      ) : (
        <OnceLoaded what="your doors">
          <EmptyState
            icon="key-outline"
            title="No doors shared with you"
            message={`When a lock’s owner invites ${email}, the door appears here with an Unlock button.`}
          />
        </OnceLoaded>
      )}
    </Screen>
  );
}
