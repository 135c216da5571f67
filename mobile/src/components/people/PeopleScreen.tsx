import {
  searchPeople,
  selectPeople,
  sortPeople,
  type PeopleOrder,
  type Person,
} from "@smartlock/client";
import { partition } from "es-toolkit";
import { router } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { CardList } from "@/components/lists/CardList";
import { PastToggle } from "@/components/lists/PastToggle";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import {
  Button,
  EmptyState,
  Fab,
  Loading,
  OptionPicker,
  Screen,
  SearchField,
  type Option,
} from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { setPreferences, usePreferences } from "@/stores/preferences";
import { useTheme } from "@/themes";
import { PersonCard } from "./PersonCard";
import { usePacedFleet } from "./usePacedFleet";

const ORDERS: Option<PeopleOrder>[] = [
  { value: "name", label: "Name" },
  { value: "attention", label: "Needs attention first" },
  { value: "ending", label: "Ending soonest" },
  { value: "doors", label: "Most locks" },
  { value: "newest", label: "Newest access" },
];

const giveAccess = (): void => router.push("/give-access");

export function PeopleScreen(): ReactElement {
  const client = useClient();
  const { size } = useTheme();
  const { locks, grants, grantsLoaded } = usePacedFleet();

  const sorts = usePreferences((preferences) => preferences.sorts);
  const order = ORDERS.find(({ value }) => value === sorts.people)?.value ?? "name";
  const [query, setQuery] = useState("");
  const [sorting, setSorting] = useState(false);
  const [showPast, setShowPast] = useState(false);
  const refresh = useAction(() => client.sync([]));

  // eslint-disable-next-line no-restricted-syntax -- it is the list's subject
  const wanted = useDeferredValue(query).trim();
  const people = useMemo(() => sortPeople(selectPeople(grants), order), [grants, order]);
  const [current, past] = partition(searchPeople(people, locks, wanted), (person) =>
    person.grants.some((grant) => !grant.past)
  );
  const pastOpen = showPast || wanted !== "";
  const rows: (Person | "past")[] =
    past.length === 0 ? current : [...current, "past", ...(pastOpen ? past : [])];

  function content(): ReactElement {
    if (!grantsLoaded) return <Loading label="Loading people…" />;
    if (locks.size === 0) {
      return (
        <OnceLoaded what="people">
          <EmptyState
            icon="people-outline"
            title="No people yet"
            message="Add a lock first. Everyone you let in is then listed here."
            action={{ label: "Add a lock", onPress: () => router.push("/add-lock") }}
          />
        </OnceLoaded>
      );
    }
    if (people.length === 0) {
      return (
        <EmptyState
          icon="people-outline"
          title="No people yet"
          message="Give someone one door or a whole site, with one PIN. Or import a list."
        />
      );
    }
    return (
      <CardList
        subject={`${order} ${wanted}`}
        data={rows}
        keyExtractor={(row) => (row === "past" ? row : row.id)}
        getItemType={(row) => typeof row}
        drawRow={(row) =>
          row === "past" ? (
            <PastToggle
              label={`No access now · ${past.length}`}
              open={pastOpen}
              onToggle={setShowPast}
            />
          ) : (
            <PersonCard person={row} />
          )
        }
        gapAfter={(row) => (row === "past" ? "xs" : "md")}
        refreshing={refresh.busy}
        onRefresh={() => void refresh.run()}
        contentContainerStyle={{ paddingBottom: size.fabClearance }}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="Nobody matches"
            message="Search by name, contact or lock."
          />
        }
      />
    );
  }

  return (
    <Screen
      title="People"
      actions={
        locks.size > 0 && (
          <Button
            label="Import"
            icon="document-text-outline"
            variant="outline"
            compact
            onPress={() => router.push("/import")}
          />
        )
      }
      toolbar={
        people.length > 0 && (
          <SearchField
            label="Search people"
            value={query}
            onChangeText={setQuery}
            onSort={() => setSorting(true)}
          />
        )
      }
      floating={locks.size > 0 && <Fab label="Give access" onPress={giveAccess} />}
    >
      <OfflineBanner />
      {content()}
      <OptionPicker
        visible={sorting}
        title="Sort by"
        options={ORDERS}
        value={order}
        onChange={(chosen) => setPreferences({ sorts: { ...sorts, people: chosen } })}
        onClose={() => setSorting(false)}
      />
    </Screen>
  );
}
