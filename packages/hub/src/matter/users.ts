import { DoorLock } from "@matter/main/clusters/door-lock";
import { MATTER_TEXT_LENGTH } from "@smartlock/domain";
import type { LockUser } from "../driver";

const { CredentialRule, CredentialType, UserStatus, UserType } = DoorLock;

export function pinIndexesOf(user: DoorLock.GetUserResponse): number[] {
  return (user.credentials ?? [])
    .filter(({ credentialType }) => credentialType === CredentialType.Pin)
    .map(({ credentialIndex }) => credentialIndex);
}

export function hubsUser(slot: number, pinIndexes: number[]): LockUser {
  return { slot, identity: `pin ${pinIndexes.join()}`, name: "", origin: "hub" };
}

/** The lock records which administrator made a user, and no other can change that. */
export function toLockUser(user: DoorLock.GetUserResponse, ownFabric: number): LockUser {
  const { userIndex: slot, creatorFabricIndex, userUniqueId } = user;
  if (creatorFabricIndex !== ownFabric) {
    const name = user.userName?.slice(0, MATTER_TEXT_LENGTH) ?? "";
    const identity = [creatorFabricIndex, userUniqueId, name].join("/");
    return { slot, identity, name, origin: "other_app" };
  }
  const isAsMade =
    user.userStatus === UserStatus.OccupiedEnabled &&
    user.userType === UserType.UnrestrictedUser &&
    (user.credentialRule ?? CredentialRule.Single) === CredentialRule.Single &&
    user.credentials?.length === 1;
  return { ...hubsUser(slot, pinIndexesOf(user)), origin: isAsMade ? "hub" : "altered" };
}
