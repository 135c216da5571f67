import {
  applyImport,
  openImport,
  planImport,
  recallChoices,
  rememberChoices,
  type ImportChoices,
  type ImportPlan,
  type ImportResult,
  type PlannedRow,
} from "@smartlock/client";
import { Refusal, type ImportFile } from "@smartlock/domain";
import { useMemo, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { useAction, type Action } from "@/hooks/useAction";
import { useClient } from "@/hooks/useClient";
import { pickFile } from "@/platform/files";

export interface Preview {
  name: string;
  file: ImportFile;
  choices: ImportChoices;
  plan: ImportPlan;
}

export interface Importing {
  preview: Preview | null;
  /** The rows that are ticked. */
  chosen: ReadonlySet<PlannedRow>;
  result: ImportResult | null;
  /** In percent. Kept outside React's state, so that only the bar is drawn again. */
  progress: StoreApi<number>;
  isReading: boolean;
  error: Refusal | null;
  chooseFile: () => void;
  changeChoices: (changes: ImportChoices) => void;
  tick: (rows: PlannedRow[], ticked: boolean) => void;
  save: Action<[]>;
  close: () => void;
}

const tickKey = ({ line, id }: PlannedRow): string => `${line} ${id}`;

/** One file on its way from being picked to being saved. */
export function useImport(): Importing {
  const client = useClient();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [ticks, setTicks] = useState(new Map<string, boolean>());
  const [result, setResult] = useState<ImportResult | null>(null);
  const [progress] = useState(() => createStore(() => 0));
  const onProgress = (share: number): void => progress.setState(Math.floor(share * 100));

  const chosen = useMemo(() => {
    const isTicked = (row: PlannedRow): boolean | null =>
      ticks.size > 0 ? (ticks.get(tickKey(row)) ?? row.ticked) : row.ticked;
    return new Set(preview?.plan.rows.filter(isTicked));
  }, [preview, ticks]);

  async function plan(next: Omit<Preview, "plan">): Promise<void> {
    const options = { ...next.choices, update: true, onProgress };
    setPreview({ ...next, plan: await planImport(client, next.file, options) });
  }

  const save = useAction(
    async () => {
      if (!preview) return;
      onProgress(0);
      await rememberChoices(client, preview, [...chosen]);
      try {
        setResult(await applyImport(client, preview.plan, [...chosen], onProgress));
      } catch (error) {
        if (error instanceof Refusal && error.code === "outdated") await plan(preview);
        throw error;
      }
    },
    { inline: true }
  );
  const read = useAction(
    (work: () => Promise<void>) => {
      save.clearError();
      onProgress(0);
      return work();
    },
    { inline: true }
  );
  function close(): void {
    save.clearError();
    setPreview(null);
    setTicks(new Map());
  }
  const pick = useAction(async () => {
    const picked = await pickFile();
    if (!picked) return;
    close();
    await read.run(async () => {
      const file = await openImport(client, picked.bytes);
      await plan({ name: picked.name, file, choices: await recallChoices(client, file) });
    });
  });

  return {
    preview,
    chosen,
    result,
    progress,
    isReading: read.busy,
    error: read.error ?? save.error,
    chooseFile: pick.run,
    changeChoices(changes) {
      if (preview)
        void read.run(() => plan({ ...preview, choices: { ...preview.choices, ...changes } }));
    },
    tick: (rows, ticked) =>
      setTicks(
        (before) => new Map([...before, ...rows.map((row) => [tickKey(row), ticked] as const)])
      ),
    save,
    close,
  };
}
