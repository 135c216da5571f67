import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { Button, Column, IconBadge, Screen, Text, type IconName } from "@/components/ui";
import { useTheme } from "@/themes";

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

export function AuthPage({ icon, title, message, children }: Props): ReactElement {
  const { size, space } = useTheme();
  return (
    <Screen scroll>
      <Column
        gap="lg"
        justify="center"
        style={{ flexGrow: 1, width: "100%", maxWidth: size.dialog, alignSelf: "center" }}
      >
        <Column align="center" gap="sm" style={{ marginBottom: space.sm }}>
          <IconBadge icon={icon} size={72} />
          <Text variant="heading" role="heading" centered>
            {title}
          </Text>
          <Text tone="secondary" centered>
            {message}
          </Text>
        </Column>
        {children}
        <Button
          label="Privacy policy"
          variant="quiet"
          compact
          onPress={() => router.push("/privacy")}
        />
      </Column>
    </Screen>
  );
}
