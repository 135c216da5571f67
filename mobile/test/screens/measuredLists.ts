jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(800),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(100),
  };
});
