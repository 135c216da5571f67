import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "@/themes";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A back button and a centred title, instead of the large title. A function replaces going back. */
  back?: boolean | (() => void);
  actions?: ReactNode;
}

export function Header({ title, subtitle, back, actions }: HeaderProps): ReactElement {
  const { colors, space, size } = useTheme();
  const router = useRouter();
  // A screen that was opened by its address has nothing under it.
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace("/"));

  return (
    <View style={back ? { borderBottomWidth: 1, borderColor: colors.border } : null}>
      <Row
        gap="md"
        style={{
          width: "100%",
          maxWidth: size.content,
          alignSelf: "center",
          paddingHorizontal: space.gutter,
          paddingTop: back ? space.sm : space.lg,
          paddingBottom: back ? space.sm : space.xs,
        }}
      >
        {back && (
          <IconButton
            icon="arrow-back"
            label="Back"
            outlined
            onPress={back === true ? goBack : back}
          />
        )}
        <Column grow gap="none">
          <Text
            role="heading"
            variant={back ? "subheading" : "title"}
            centered={Boolean(back)}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted" centered={Boolean(back)} numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row style={{ minWidth: back ? size.target : 0, minHeight: size.target }}>{actions}</Row>
      </Row>
    </View>
  );
}
