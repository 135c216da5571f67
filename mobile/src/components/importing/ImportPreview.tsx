import type { ImportOutcome, PlannedRow } from "@smartlock/client";
import { groupBy, partition } from "es-toolkit";
import { useMemo, useState, type ReactElement } from "react";
import { CardList } from "@/components/lists/CardList";
import { Banner, Button, Chip, Column, Row, Text } from "@/components/ui";
import { useTheme } from "@/themes";
import { ImportChoicesForm } from "./ImportChoicesForm";
import { OUTCOMES } from "./importWords";
import { PlannedRowCard } from "./PlannedRowCard";
import type { Importing, Preview } from "./useImport";

const isWorthALook = ({ warnings, ticked }: PlannedRow): boolean =>
  warnings.length > 0 || ticked === false;

function arrange(rows: PlannedRow[]): {
  all: PlannedRow[];
  views: { label: string; rows: PlannedRow[] }[];
} {
  const [notable, plain] = partition(rows, isWorthALook);
  const byOutcome = groupBy(notable.concat(plain), ({ outcome }) => outcome);
  const views = (Object.keys(OUTCOMES) as ImportOutcome[]).map((outcome) => ({
    label: outcome === "problem" ? "Problems" : OUTCOMES[outcome].label,
    rows: byOutcome[outcome] ?? [],
  }));
  return {
    all: views.flatMap((view) => view.rows),
    views: [...views, { label: "Worth a look", rows: notable }].filter(
      (view) => view.rows.length > 0
    ),
  };
}

export function ImportPreview({
  importing,
  preview,
}: {
  importing: Importing;
  preview: Preview;
}): ReactElement {
  const { space } = useTheme();
  const { chosen, tick, changeChoices, isReading, save } = importing;
  const { rows, question } = preview.plan;
  const [only, setOnly] = useState<string | null>(null);
  const { all, views } = useMemo(() => arrange(rows), [rows]);
  const shown = views.find(({ label }) => label === only)?.rows ?? all;
  const tickable = shown.filter(({ ticked }) => ticked !== null);
  const isAnyTicked = tickable.some((row) => chosen.has(row));

  const header = (
    <Column style={{ paddingBottom: space.md }}>
      <ImportChoicesForm preview={preview} onChange={changeChoices} />
      {!question && rows.length === 0 && <Banner message="This calendar has no events." />}
      <Row wrap>
        {views.map((view) => (
          <Chip
            key={view.label}
            label={`${view.label} · ${view.rows.length.toLocaleString("en-US")}`}
            selected={only === view.label}
            onPress={() => setOnly(only === view.label ? null : view.label)}
          />
        ))}
      </Row>
      <Row wrap justify="space-between">
        <Text variant="small" tone="secondary">
          Nothing is saved until you import.
        </Text>
        {tickable.length > 1 && (
          <Button
            label={isAnyTicked ? "Untick all" : "Tick all"}
            variant="quiet"
            compact
            onPress={() => tick(tickable, !isAnyTicked)}
          />
        )}
      </Row>
    </Column>
  );
  return (
    <Column grow style={{ pointerEvents: isReading || save.busy ? "none" : "auto" }}>
      <CardList
        // Its rows may hold no control, so the list itself takes the keyboard's focus to scroll.
        tabIndex={0}
        ListHeaderComponent={header}
        data={shown}
        extraData={chosen}
        keyExtractor={({ line, id }) => String(line ?? id)}
        drawRow={(row) => (
          <PlannedRowCard
            row={row}
            unit={preview.file.kind === "calendar" ? "Event" : "Row"}
            ticked={chosen.has(row)}
            onTick={(ticked) => tick([row], ticked)}
          />
        )}
      />
    </Column>
  );
}
