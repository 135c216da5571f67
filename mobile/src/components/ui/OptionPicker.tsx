import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList } from "react-native";
import { useTheme } from "@/themes";
import { matcher } from "@/utils/matcher";
import { Dialog } from "./Dialog";
import { Icon } from "./Icon";
import { rowStyle, RowText, type RowTextProps } from "./ListRow";
import { SearchField } from "./SearchField";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LONGEST_WITHOUT_SEARCH = 8;

export interface Option<Value> extends RowTextProps {
  value: Value;
}

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** The present choice. Leave it out for a menu of actions. */
  value?: Value;
  onChange: (value: Value) => void;
  /** Also called after a choice. */
  onClose: () => void;
  visible?: boolean;
  /** Under the list, such as a "New group" button. */
  footer?: ReactNode;
}

export function OptionPicker<Value>({
  visible = true,
  ...picker
}: Props<Value>): ReactElement | null {
  return visible ? <OpenPicker {...picker} /> : null;
}

function OpenPicker<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  footer,
}: Props<Value>): ReactElement {
  const theme = useTheme();
  const [query, setQuery] = useState("");
  const isMenu = value === undefined;
  const matches = matcher(query);
  const shown = options.filter(({ label, detail = "" }) => matches(`${label} ${detail}`));

  return (
    <Dialog title={title} onClose={onClose} scroll={false}>
      {options.length > LONGEST_WITHOUT_SEARCH && (
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      )}
      <FlatList
        role={isMenu ? undefined : "radiogroup"}
        aria-label={isMenu ? undefined : title}
        data={shown}
        extraData={value}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(_, index) => String(index)}
        ListEmptyComponent={<Text tone="muted">Nothing matches. Try fewer letters.</Text>}
        renderItem={({ item: { value: offered, ...text } }) => (
          <Touchable
            role={isMenu ? "button" : "radio"}
            aria-checked={isMenu ? undefined : offered === value}
            aria-label={text.label}
            accessibilityHint={text.detail}
            onPress={() => {
              onClose();
              onChange(offered);
            }}
            style={[rowStyle(theme), { minHeight: theme.size.control }]}
          >
            <RowText {...text} />
            {!isMenu && (
              <Icon
                name={offered === value ? "checkmark-circle" : "ellipse-outline"}
                tone={offered === value ? "accent" : "muted"}
                size={24}
              />
            )}
          </Touchable>
        )}
      />
      {footer}
    </Dialog>
  );
}
