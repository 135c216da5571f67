import { useState, type ReactElement } from "react";
import { Button, TextField } from "@/components/ui";
import { useAction } from "@/hooks/useAction";
import { useServerAddress } from "@/hooks/useServerAddress";

export function ServerAddressForm({ onSaved }: { onSaved?: () => void }): ReactElement {
  const { address, change } = useServerAddress();
  const [text, setText] = useState(address ?? "");
  const connect = useAction(() => change(text).then(onSaved), { inline: true });
  return (
    <>
      <TextField
        label="Server address"
        placeholder="locks.example.com"
        hint="Whoever runs your lock server can tell you its address."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => void connect.run()}
        error={connect.error?.message}
      />
      <Button label="Connect" busy={connect.busy} onPress={connect.run} />
    </>
  );
}
