import {
  filterPeople,
  listPeople,
  searchPeople,
  sortPeople,
  type PeopleFilter,
  type PersonView,
} from "@smartlock/client";
import { partition } from "es-toolkit";
import { router } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useShareGrants } from "@/components/grants/useShareGrants";
import { CardList } from "@/components/lists/CardList";
import { PastToggle } from "@/components/lists/PastToggle";
import { SelectingButtons } from "@/components/lists/SelectingButtons";
import { useSelection } from "@/components/lists/useSelection";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { WithEveryone } from "@/components/shell/WithEveryone";
import { Button, Column, EmptyState, Fab, IconButton, Screen, SearchField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { setPreferences, usePreferences } from "@/stores/preferences";
import { useTheme } from "@/themes";
import { PeopleActions } from "../actions/PeopleActions";
import { usePacedFleet } from "../usePacedFleet";
import { ActiveFilters, FilterDialog, PEOPLE_ORDERS } from "./PeopleFilters";
import { PersonCard } from "./PersonCard";
import { VacantLocks } from "./VacantLocks";

const giveAccess = (): void => router.push("/give-access");
const openPerson = (id: string): void => router.push(`/person/${id}`);

export function PeopleScreen(): ReactElement {
  return (
    <WithEveryone title="People">
      <PeopleList />
    </WithEveryone>
  );
}

function PeopleList(): ReactElement {
  const client = useClient();
  const { size } = useTheme();
  const fleet = usePacedFleet();
  const { locks } = fleet;
  const selection = useSelection();
  const share = useShareGrants();

  const sorts = usePreferences((preferences) => preferences.sorts);
  const order = PEOPLE_ORDERS.find(([value]) => value === sorts.people)?.[0] ?? "name";
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<PeopleFilter>({});
  const [arranging, setArranging] = useState(false);
  const [showPast, setShowPast] = useState(false);
  const refresh = useAction(() => client.sync([]));

  // eslint-disable-next-line no-restricted-syntax -- it is the list's subject
  const wanted = useDeferredValue(query).trim();
  const everyone = listPeople(fleet);
  const people = useMemo(() => sortPeople(everyone, order), [everyone, order]);
  const found = filterPeople(searchPeople(people, locks, wanted), filter);
  const narrowed = wanted !== "" || Object.values(filter).some(Boolean);
  const [current, past] = partition(found, (person) => person.grants.some((grant) => !grant.past));
  const pastOpen = showPast || narrowed;
  const rows: (PersonView | "past")[] =
    past.length === 0 ? current : [...current, "past", ...(pastOpen ? past : [])];
  const listedIds = rows.flatMap((row) => (row === "past" ? [] : row.id));
  const selected = people.filter(({ id }) => selection.has(id));
  const pick = (id: string): void => selection.toggle([id]);

  function content(): ReactElement {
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
        subject={JSON.stringify([order, wanted, filter])}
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
            <PersonCard
              person={row}
              everyone={everyone}
              locks={locks}
              selected={selection.active ? selection.has(row.id) : undefined}
              onPress={selection.active ? pick : openPerson}
              onLongPress={pick}
              onShare={filter.code_not_sent && !selection.active ? share.run : undefined}
            />
          )
        }
        gapAfter={(row) => (row === "past" ? "xs" : "md")}
        refreshing={refresh.busy}
        onRefresh={() => void refresh.run()}
        contentContainerStyle={{ paddingBottom: size.fabClearance }}
        ListHeaderComponent={narrowed ? null : <VacantLocks />}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="Nobody matches"
            message={wanted ? "Search by name, contact, note, tag or lock." : "Try another filter."}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={selection.active ? `${selected.length} selected` : "People"}
      actions={
        selection.active ? (
          <SelectingButtons selection={selection} listedIds={listedIds} />
        ) : (
          locks.size > 0 && (
            <>
              {people.length > 1 && (
                <IconButton
                  icon="checkbox-outline"
                  label="Select people"
                  outlined
                  onPress={() => selection.toggle([])}
                />
              )}
              <Button
                label="Import"
                icon="document-text-outline"
                variant="outline"
                compact
                onPress={() => router.push("/import")}
              />
            </>
          )
        )
      }
      toolbar={
        people.length > 0 && (
          <Column gap="sm">
            <SearchField
              label="Search people"
              value={query}
              onChangeText={setQuery}
              onArrange={() => setArranging(true)}
            />
            <ActiveFilters filter={filter} onFilter={setFilter} />
          </Column>
        )
      }
      footer={selection.active && <PeopleActions people={selected} onDone={selection.end} />}
      floating={
        locks.size > 0 && !selection.active && <Fab label="Give access" onPress={giveAccess} />
      }
    >
      <OfflineBanner />
      {content()}
      {arranging && (
        <FilterDialog
          filter={filter}
          onFilter={setFilter}
          order={order}
          onOrder={(chosen) => setPreferences({ sorts: { ...sorts, people: chosen } })}
          onClose={() => setArranging(false)}
        />
      )}
    </Screen>
  );
}
