import { createRemoteRadio, systemClock } from "@smartlock/protocol";
import { describe, test } from "vitest";
import { linkContract, radioContract } from "../../../tests/support/linkContract";
import { createSimulator, gatewayRig, openSocket, serveSimulator } from "./rigs";

describe.each([20, 182])("the simulated radio with packets of %i bytes", (packetBytes) => {
  radioContract(test, () => {
    const simulator = createSimulator();
    const radio = simulator.createRadio({ packetBytes });
    return { simulator, radio, close: () => simulator.close() };
  });
});

describe("the remote radio", () => {
  radioContract(test, async () => {
    const simulator = createSimulator();
    const { app, url } = await serveSimulator(simulator);
    const radio = createRemoteRadio({ url, openSocket, clock: systemClock });
    async function close() {
      radio.close();
      await app.close();
      simulator.close();
    }
    return { simulator, radio, close };
  });
});

describe("a gateway's relay", () => linkContract(test, gatewayRig));
