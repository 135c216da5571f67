import { runWorldUpTo } from "./history";

process.on("message", (last) =>
  runWorldUpTo(last).then(
    () => process.send({}),
    (error) => process.send({ failure: error.message })
  )
);
