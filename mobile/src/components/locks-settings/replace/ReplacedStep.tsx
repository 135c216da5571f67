import { credentialsToEnrol, type LockView } from "@smartlock/client";
import { count, listWithAnd } from "@smartlock/domain";
import { uniqBy } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { editorRoute } from "@/components/grants/editorRoute";
import {
  Banner,
  Button,
  Card,
  Column,
  IconBadge,
  ListRow,
  ProgressBar,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { useClientState } from "@/hooks/useClient";
import { useTheme } from "@/themes";

interface Props {
  lock: LockView;
  oldHardwareId: string;
}

export function ReplacedStep({ lock, oldHardwareId }: Props): ReactElement {
  const { space } = useTheme();
  const fleet = useClientState(({ locks, grants }) => ({ locks, grants }));
  const { id } = lock;
  const current = (fleet.grants.get(id) ?? []).filter(({ past, revoked }) => !past && !revoked);
  const [people = 0, waiting = 0] = [current, current.filter(({ synced }) => !synced)].map(
    (grants) => uniqBy(grants, ({ person_id }) => person_id).length
  );
  const toEnrol = credentialsToEnrol(fleet, id);
  const done = (): void => router.dismissTo({ pathname: "/lock/[id]", params: { id } });
  const setbacks = lock.problems.filter(({ kind }) => kind === "refused" || kind === "failed");
  const tone = waiting === 0 ? "success" : "accent";

  return (
    <Screen back={done} title="Replace lock" scroll footer={<Button label="Done" onPress={done} />}>
      <Column align="center" role="status" style={{ paddingVertical: space.lg }}>
        <IconBadge icon={waiting === 0 ? "checkmark" : "bluetooth"} tone={tone} size={96} />
        <Text variant="heading" centered>{`${lock.name} has its new lock`}</Text>
        {people > 0 && (
          <Text tone="secondary" centered>
            {waiting === 0
              ? `It has confirmed the access of ${count(people, "person", "people")}.`
              : `It has confirmed ${people - waiting} of ${count(people, "person", "people")}.${setbacks.length > 0 ? "" : " Stay next to it."}`}
          </Text>
        )}
      </Column>
      {waiting > 0 && (
        <ProgressBar label="People on the new lock" value={people - waiting} max={people} />
      )}
      {setbacks.map(({ kind, text }) => (
        <Banner key={kind} tone="danger" message={text} />
      ))}
      {toEnrol.length > 0 && (
        <Section title="Enrol again at this lock">
          <Card>
            {toEnrol.map(({ grant_id, name, labels }) => (
              <ListRow
                key={grant_id}
                icon="finger-print"
                label={name}
                detail={listWithAnd(labels)}
                onPress={() => router.push(editorRoute(id, { grant: grant_id }))}
              />
            ))}
          </Card>
        </Section>
      )}
      {oldHardwareId !== lock.hardware_id && (
        <Banner
          tone="warning"
          message={`Reset the old lock, ${oldHardwareId}, before you part with it. It still holds everyone's codes.`}
        />
      )}
    </Screen>
  );
}
