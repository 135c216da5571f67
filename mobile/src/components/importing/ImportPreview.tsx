import type { ImportPlan, PlannedRow } from "@smartlock/client";
import { useState, type ReactElement } from "react";
import { CardList } from "@/components/lists/CardList";
import { Chip, Row, Text } from "@/components/ui";
import { PlannedRowCard } from "./PlannedRowCard";

const VIEWS: { label: string; shows: (row: PlannedRow) => boolean }[] = [
  { label: "Problems", shows: ({ outcome }) => outcome === "problem" },
  { label: "Worth a look", shows: ({ warnings }) => warnings.length > 0 },
  { label: "New", shows: ({ outcome }) => outcome === "new" },
  { label: "Already there", shows: ({ outcome }) => outcome === "existing" },
];

/** Rows with a problem come first, so that none hides among thousands. */
const rank = ({ outcome, warnings }: PlannedRow): number =>
  outcome === "problem" ? 0 : warnings.length > 0 ? 1 : outcome === "new" ? 2 : 3;

export function ImportPreview({ plan }: { plan: ImportPlan }): ReactElement {
  const [only, setOnly] = useState<string | null>(null);
  const all = [...plan.rows].sort((a, b) => rank(a) - rank(b));
  const views = VIEWS.map(({ label, shows }) => ({ label, rows: all.filter(shows) })).filter(
    ({ rows }) => rows.length > 0
  );
  return (
    <>
      <Text variant="small" tone="secondary">
        Nothing is saved until you import.
      </Text>
      <Row wrap>
        {views.map(({ label, rows }) => (
          <Chip
            key={label}
            label={`${label} · ${rows.length.toLocaleString("en-US")}`}
            selected={only === label}
            onPress={() => setOnly(only === label ? null : label)}
          />
        ))}
      </Row>
      <CardList
        // Its rows hold no control, so the list itself takes the keyboard's focus to scroll.
        tabIndex={0}
        subject={only}
        data={views.find(({ label }) => label === only)?.rows ?? all}
        keyExtractor={({ line }) => String(line)}
        drawRow={(row) => <PlannedRowCard row={row} />}
      />
    </>
  );
}
