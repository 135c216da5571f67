import type { Gateway } from "@smartlock/domain";
import type { ReactElement } from "react";
import {
  Badge,
  Button,
  Card,
  Column,
  Icon,
  IconBadge,
  IconButton,
  Row,
  Section,
  Spinner,
  Text,
  useConfirm,
} from "@/components/ui";
import { BluetoothNotice } from "@/components/unlock/BluetoothNotice";
import { useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";
import { countOf } from "@/utils/countOf";

interface Props {
  onOwn: (gateway: Gateway) => void;
  onWifi: (gateway: Gateway) => void;
  onNew: (hardwareId: string) => void;
}

export function GatewayChoices({ onOwn, onWifi, onNew }: Props): ReactElement {
  const gateways = useClientState((state) => state.gateways.filter((it) => !it.hub_key_enc));
  const scanning = useClientState((state) => state.radio === "on");
  const found = useClientState(({ nearby, gateways: own }) =>
    [...nearby.values()]
      .filter(({ kind, setup }) => kind === "gateway" && setup)
      .map(({ hardware_id }) => hardware_id)
      .filter((hardwareId) => !own.some((it) => it.hardware_id === hardwareId))
      .sort()
  );
  return (
    <>
      <Text tone="secondary">
        A gateway near the lock joins it to Wi-Fi, so that you can unlock it, change who can enter
        and follow its log from anywhere.
      </Text>
      {gateways.length > 0 && (
        <Section title="Your gateways">
          {gateways.map((gateway) => (
            <OwnGateway
              key={gateway.id}
              gateway={gateway}
              onPress={() => onOwn(gateway)}
              onWifi={() => onWifi(gateway)}
            />
          ))}
        </Section>
      )}
      <Section title="New gateways nearby">
        <BluetoothNotice purpose="to find a new gateway and give it your Wi-Fi" />
        {found.map((hardwareId) => (
          <Card key={hardwareId} label={`Set up ${hardwareId}`} onPress={() => onNew(hardwareId)}>
            <Row gap="md">
              <IconBadge icon="add" />
              <Column grow gap="none">
                <Text variant="strong">{hardwareId}</Text>
                <Text variant="small" tone="secondary">
                  Ready to set up
                </Text>
              </Column>
              <Icon name="chevron-forward" tone="muted" />
            </Row>
          </Card>
        ))}
        {scanning && (
          <Row gap="md">
            <Spinner label="Scanning" />
            <Text variant="small" tone="muted">
              Scanning. Plug the gateway in nearby.
            </Text>
          </Row>
        )}
      </Section>
    </>
  );
}

interface OwnProps {
  gateway: Gateway;
  onPress: () => void;
  onWifi: () => void;
}

function OwnGateway({ gateway, onPress, onWifi }: OwnProps): ReactElement {
  const needsWifi = useClientState(({ nearby }) => nearby.get(gateway.hardware_id)?.setup);
  const offline = needsWifi ? "Needs Wi-Fi" : "Offline";
  const { gateways } = useClient();
  const confirm = useConfirm();
  const linked = useClientState(
    ({ locks }) => [...locks.values()].filter((lock) => lock.gateway_id === gateway.id).length
  );
  const remove = useAction(async () => {
    const sure = await confirm({
      title: `Remove ${gateway.name}?`,
      message: `${countOf(linked, "lock")} will be unlinked. The gateway forgets its Wi-Fi when it is next online, and can then be set up anew.`,
      confirmLabel: "Remove",
      danger: true,
    });
    if (sure) await gateways.remove(gateway.id);
  });
  return (
    <Column gap="none" align="stretch">
      <Card
        onPress={needsWifi ? onWifi : onPress}
        trailing={
          <IconButton icon="trash-outline" label={`Remove ${gateway.name}`} onPress={remove.run} />
        }
      >
        <Row gap="md">
          <IconBadge icon="wifi" tone={gateway.online ? "accent" : "neutral"} />
          <Column grow gap="xs">
            <Text variant="strong">{gateway.name}</Text>
            <Row wrap>
              <Badge
                label={gateway.online ? "Online" : offline}
                tone={gateway.online ? "success" : "warning"}
              />
              <Text variant="small" tone="secondary">
                {countOf(linked, "lock")}
              </Text>
            </Row>
          </Column>
        </Row>
      </Card>
      <Row justify="flex-end">
        <Button
          label="Change Wi-Fi"
          spokenLabel={`Change Wi-Fi of ${gateway.name}`}
          variant="quiet"
          compact
          onPress={onWifi}
        />
      </Row>
    </Column>
  );
}
