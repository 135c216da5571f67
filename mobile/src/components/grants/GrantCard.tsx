import {
  aboutPerson,
  findPerson,
  narrowed,
  type ClientState,
  type GrantNotice,
  type GrantView,
} from "@smartlock/client";
import { describeSchedule } from "@smartlock/domain";
import { upperFirst } from "es-toolkit";
import type { PropsWithChildren, ReactElement } from "react";
import { Badge, Expander, Icon, Row, Text } from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { deviceTimeZone } from "@/platform/device";
import { useTheme } from "@/themes";
import { countOf } from "@/utils/countOf";
import { GrantActions } from "./GrantActions";
import { GrantCredentials } from "./GrantCredentials";
import { GrantLink } from "./GrantLink";
import { GrantState } from "./GrantState";
import { GrantStatusBadge } from "./GrantStatusBadge";
import { hasNamesake } from "./hasNamesake";
import { METHODS } from "./methods";

const NOTICE_LABELS: Record<GrantNotice["kind"], string> = {
  invitee_unregistered: "No account yet",
  invitee_left: "Left this door",
  key_changed: "Account changed",
  enrol_again: "Enrol again",
  inherited_pin: "Previous owner knows the PIN",
  lost_pin: "PIN was on a lost phone",
  overtaken: "Differs on the lock",
  not_uploaded: "Only on this device",
};

interface Props extends PropsWithChildren {
  grant: GrantView;
  otherStays?: number;
  open: boolean;
  onToggle: (open: boolean) => void;
}

/** Empty unless someone else who is listed at this lock has the same name. */
function tellApart(state: ClientState, grant: GrantView): string {
  const person =
    hasNamesake(grant, narrowed(state.grants, "current").get(grant.lock_id)) &&
    findPerson(state, grant.person_id);
  return person ? aboutPerson(person) : "";
}

function Summary({ grant }: { grant: GrantView }): ReactElement {
  const { space } = useTheme();
  return (
    <Row wrap style={{ marginTop: space.xs }}>
      <GrantStatusBadge status={grant.status} />
      {grant.notices.map(({ kind }) => (
        <Badge key={kind} label={NOTICE_LABELS[kind]} icon="warning" tone="warning" />
      ))}
      {grant.methods.map((method) => (
        <Row key={method} gap="xs">
          <Icon name={METHODS[method].icon} tone="muted" size={14} />
          <Text variant="caption" tone="secondary">
            {METHODS[method].label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function GrantCard({
  grant,
  open,
  onToggle,
  otherStays = 0,
  children,
}: Props): ReactElement | null {
  const timeZone = useClientState(({ locks }) => locks.get(grant.lock_id)?.time_zone);
  const about = useClientState((state) => tellApart(state, grant));
  if (!timeZone) return null;
  return (
    <Expander
      title={grant.holder_name}
      subtitle={upperFirst(describeSchedule(grant, timeZone, deviceTimeZone()))}
      leading={<Icon name="person-circle" tone={grant.past ? "muted" : "accent"} size={32} />}
      summary={
        <>
          {about !== "" && (
            <Text variant="small" tone="muted">
              {about}
            </Text>
          )}
          {otherStays > 0 && (
            <Text variant="small" tone="accent">{`and ${countOf(otherStays, "more stay")}`}</Text>
          )}
          <Summary grant={grant} />
          {!open && grant.status.tone === "danger" && grant.status.detail && (
            <Text variant="small" tone="danger">
              {grant.status.detail}
            </Text>
          )}
        </>
      }
      open={open}
      onToggle={onToggle}
    >
      {children}
      <GrantState grant={grant} />
      <GrantCredentials grant={grant} />
      <GrantActions grant={grant} />
      <GrantLink grant={grant} />
    </Expander>
  );
}
