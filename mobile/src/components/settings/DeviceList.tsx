import type { SignedInDevice } from "@smartlock/domain";
import { format } from "date-fns";
import { useEffect, useState, type ReactElement } from "react";
import { Badge, Banner, Button, ListRow, Spinner, useConfirm, useToast } from "@/components/ui";
import { asRefusal, useAction } from "@/hooks/useAction";
import { useClient, useClientState } from "@/hooks/useClient";

export function DeviceList(): ReactElement {
  const { account } = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const lastChange = useClientState((state) => state.account?.last_change_id);
  const [devices, setDevices] = useState<SignedInDevice[] | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  useEffect(() => {
    if (problem) return;
    account.devices().then(setDevices, (error) => setProblem(asRefusal(error).message));
  }, [account, problem, lastChange]);

  const signOut = useAction(async ({ id, name }: SignedInDevice) => {
    const sure = await confirm({
      title: `Sign out ${name}?`,
      message:
        "Its keys still open your doors. If it is lost or stolen, use “I lost a phone” instead.",
      confirmLabel: "Sign out",
      danger: true,
    });
    if (!sure) return;
    await account.signOutDevice(id);
    setDevices((listed) => listed && listed.filter((device) => device.id !== id));
    toast(`${name} is signed out`);
  });

  return (
    <>
      {problem ? (
        <Banner
          tone="danger"
          message={problem}
          action={{ label: "Try again", onPress: () => setProblem(null) }}
        />
      ) : (
        !devices && <Spinner label="Loading devices" />
      )}
      {devices?.map((device) => (
        <ListRow
          key={device.id}
          label={device.name}
          detail={
            device.current
              ? `Signed in ${format(device.created_at, "d MMM yyyy")}`
              : `Last used ${format(device.last_seen_at, "d MMM yyyy, HH:mm")}`
          }
          trailing={
            device.current ? (
              <Badge label="This device" tone="accent" />
            ) : (
              <Button
                label="Sign out"
                spokenLabel={`Sign out ${device.name}`}
                variant="outline"
                compact
                disabled={signOut.busy}
                onPress={() => signOut.run(device)}
              />
            )
          }
        />
      ))}
    </>
  );
}
