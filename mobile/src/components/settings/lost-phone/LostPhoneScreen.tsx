import { useState, type ReactElement } from "react";
import { OnceLoaded } from "@/components/shell/OnceLoaded";
import { Button, Screen } from "@/components/ui";
import { LockOutForm } from "./LockOutForm";
import { LostPhoneSteps } from "./LostPhoneSteps";
import { useLostPhone } from "./useLostPhone";

export function LostPhoneScreen(): ReactElement {
  const progress = useLostPhone();
  // The start of the run that the user left to begin another.
  const [leftRun, setLeftRun] = useState<number | null>(null);
  if (!progress || progress.startedAt === leftRun) return <LockOutForm />;
  return (
    <Screen title="Lost phone" back scroll>
      <OnceLoaded what="your locks">
        <LostPhoneSteps progress={progress}>
          <Button
            label="I lost another phone"
            variant="outline"
            compact
            onPress={() => setLeftRun(progress.startedAt)}
          />
        </LostPhoneSteps>
      </OnceLoaded>
    </Screen>
  );
}
