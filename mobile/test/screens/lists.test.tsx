import "./measuredLists";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { CardList } from "@/components/lists/CardList";
import { CellView } from "@/components/lists/CellView";
import { matcher } from "@/utils/matcher";

test("a row that reports its size after the list has shrunk does not end the app", async () => {
  const list = (data) => <CardList data={data} drawRow={(name) => <Text>{name}</Text>} />;
  render(list(["Gate", "Shed", "Yard"]));
  await screen.findByText("Yard");
  const rows = screen.UNSAFE_getAllByType(CellView).filter(({ props }) => props.style?.top > 0);
  const late = rows.at(-1).props.onLayout;

  screen.rerender(list(["Gate"]));
  act(() => late({ nativeEvent: { layout: { width: 300, height: 80 } } }));
  expect(screen.getByText("Gate")).toBeTruthy();
});

test("a search finds a name whatever its case, accents and order of words", () => {
  const finds = (query) => matcher(query)("José Díaz");
  expect(["", " diaz  JOSE", "osé", "josef"].map(finds)).toEqual([true, true, true, false]);
});
