import { mergeHelpers, type HelperIntent } from "@smartlock/domain";
import { conflict } from "../common/errors";
import { ACCOUNT_LIMITS } from "../common/limits";
import { findBlockers } from "../queries/blocks";
import {
  findCurrentHelpers,
  findHelpers,
  insertHelper,
  updateHelper,
  type HelperRow,
} from "../queries/helpers";
import { announce } from "../rules/announce";
import { authorise } from "../rules/authorise";
import { blockOwner } from "../rules/blocks";
import { describeHelpers, endHelpers } from "../rules/helpers";
import { admitRecord } from "../rules/quotas";
import type { Write } from "../storage/write";
import type { Handlers } from "./handler";

export const helperHandlers: Handlers<"saveHelper" | "stopHelping"> = {
  saveHelper: ({ store }, { body, caller }) =>
    store.write(caller.account_id, async (write) => {
      const [known] = await findHelpers(write.db, [body.id]);
      const helper = known
        ? mergeHelpers(authorise(caller, "helper.edit", known), body)
        : await admitHelper(write, caller.account_id, body);
      if (helper.ended_by !== known?.ended_by) {
        await (known ? updateHelper : insertHelper)(write.db, helper);
        await announce(write, { type: "helpers", helpers: [helper] });
      }
      return (await describeHelpers(write.db, [helper]))[0]!;
    }),

  stopHelping: ({ store }, { id, body, caller }) =>
    store.write(id, async (write) => {
      const parties = { owner_id: id, email: caller.email };
      const [asked] = await findCurrentHelpers(write.db, parties);
      authorise(caller, "round.leave", asked && { helper_email: asked.email });
      await (body.block ? blockOwner(write, caller, id) : endHelpers(write, parties, "helper"));
      return {};
    }),
};

async function admitHelper(
  write: Write,
  owner_id: string,
  asked: HelperIntent
): Promise<HelperRow> {
  const current = await findCurrentHelpers(write.db, { owner_id });
  if (!asked.ended_by && current.length >= ACCOUNT_LIMITS.helpers) {
    throw conflict(
      "too_many_helpers",
      `An account can have at most ${ACCOUNT_LIMITS.helpers} helpers, counting each once for every group.`
    );
  }
  await admitRecord(write, owner_id, asked);
  const isBlocked = (await findBlockers(write.db, owner_id, [asked.email])).length > 0;
  return { ...asked, owner_id, ended_by: asked.ended_by ?? (isBlocked ? "helper" : null) };
}
