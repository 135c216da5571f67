import { runWorldUpTo } from "./history";

process.on("message", (last) =>
  runWorldUpTo(last, () => process.send("passed")).then(
    () => process.send({}),
    (error) => process.send({ failure: error.message })
  )
);
