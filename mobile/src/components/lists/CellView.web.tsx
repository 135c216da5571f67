import { useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import { View, type ViewProps } from "react-native";

const UNMEASURED = { clientWidth: 0, clientHeight: 100 };

type Size = typeof UNMEASURED;

/**
 * On the web a covered screen is `display: none`. FlashList then measures every row as 0 high,
 * finds that all of them fit, and draws thousands. So a hidden row reports its last size.
 */
export function CellView({ ref, ...view }: ViewProps & { ref: Ref<Size> }): ReactElement {
  const node = useRef<View & HTMLElement>(null);
  useImperativeHandle(ref, () => {
    let last = UNMEASURED;
    function size(): Size {
      const row = node.current;
      if (row?.offsetParent)
        last = { clientWidth: row.clientWidth, clientHeight: row.clientHeight };
      return last;
    }
    return {
      get clientWidth() {
        return size().clientWidth;
      },
      get clientHeight() {
        return size().clientHeight;
      },
    };
  }, []);
  return <View ref={node} {...view} />;
}
