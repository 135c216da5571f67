import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Button, Card, copyText, Dialog, Row, Text } from "@/components/ui";
import { usePageSurfaces, type Sharing } from "@/platform/pageSurfaces";

export function ShareDialog({ message, contact, settle }: Sharing): ReactElement {
  const body = encodeURIComponent(message);
  const isEmail = contact.includes("@");
  const email = isEmail ? encodeURIComponent(contact).replace("%40", "@") : "";
  const phone = isEmail ? "" : contact.replace(/[^\d+]/g, "");

  function compose(url: string): void {
    settle(true);
    void Linking.openURL(url);
  }

  function close(): void {
    settle(false);
    usePageSurfaces.setState({ sharing: null });
  }

  return (
    <Dialog title="Share" onClose={close}>
      <Card>
        <Text selectable>{message}</Text>
      </Card>
      <Button
        label="Copy"
        icon="copy-outline"
        onPress={() => void copyText("Message", message).then((copied) => copied && settle(true))}
      />
      <Row wrap>
        <Button
          label="SMS"
          icon="chatbubble-outline"
          variant="outline"
          grow
          onPress={() => compose(`sms:${phone}?body=${body}`)}
        />
        <Button
          label="E-mail"
          icon="mail-outline"
          variant="outline"
          grow
          onPress={() => compose(`mailto:${email}?body=${body}`)}
        />
      </Row>
    </Dialog>
  );
}
