import type { RouteName } from "@smartlock/domain";
import { accountHandlers } from "./account";
import { accountDeletionHandlers } from "./accountDeletion";
import { authHandlers } from "./auth";
import { blockHandlers } from "./blocks";
import { carrierHandlers } from "./carriers";
import { changeHandlers } from "./changes";
import { credentialHandlers } from "./credentials";
import { gatewayHandlers } from "./gateways";
import { grantHandlers } from "./grants";
import { groupHandlers } from "./groups";
import type { Handlers } from "./handler";
import { helperHandlers } from "./helpers";
import { instantCodeHandlers } from "./instantCodes";
import { lockKeyHandlers } from "./lockKeys";
import { lockHandlers } from "./locks";
import { logHandlers } from "./logs";
import { peopleHandlers } from "./people";
import { transferHandlers } from "./transfers";

export const handlers: Handlers<RouteName> = {
  ...authHandlers,
  ...accountHandlers,
  ...credentialHandlers,
  ...accountDeletionHandlers,
  ...changeHandlers,
  ...lockHandlers,
  ...lockKeyHandlers,
  ...carrierHandlers,
  ...grantHandlers,
  ...peopleHandlers,
  ...instantCodeHandlers,
  ...groupHandlers,
  ...gatewayHandlers,
  ...logHandlers,
  ...transferHandlers,
  ...blockHandlers,
  ...helperHandlers,
};
