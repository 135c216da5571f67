import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";
import { gatewayChangesSchema, type SimulatedGateway } from "../gateway";
import { lockChangesSchema, type SimulatedLock } from "../lock";
import { newGatewaySchema, newLockSchema, type Simulator } from "../simulator";

export const keypadSchema = z.object({
  code: z
    .string("Give the code as text, so that it keeps a leading zero.")
    .regex(/^\d{0,32}#?$/, "A keypad has only the digits 0 to 9, and # at the end."),
});
const readingSchema = z.union([z.string().trim().min(1).max(100), z.int().transform(String)], {
  error: "Give 1 to 100 characters.",
});
const mailQuerySchema = z.object({ to: z.string().optional() });

/** Routes that act on a device physically, such as typing a PIN. The page uses the same calls as scripts do. */
export function addControlRoutes(app: FastifyInstance, simulator: Simulator): void {
  const idOf = ({ params }: FastifyRequest): string => (params as { hw: string }).hw;
  const bodyOf = <T>({ body }: FastifyRequest, schema: z.ZodType<T>): T => schema.parse(body ?? {});

  function onLock(act: (lock: SimulatedLock, request: FastifyRequest) => boolean | void) {
    return async (request: FastifyRequest) => {
      const lock = simulator.lock(idOf(request));
      const granted = act(lock, request);
      return typeof granted === "boolean" ? { granted } : lock.snapshot();
    };
  }

  function onGateway(act: (gateway: SimulatedGateway, request: FastifyRequest) => void) {
    return async (request: FastifyRequest) => {
      const gateway = simulator.gateway(idOf(request));
      act(gateway, request);
      return gateway.snapshot();
    };
  }

  const lockActions: Record<string, Parameters<typeof onLock>[0]> = {
    keypad: (lock, request) => lock.keypad(bodyOf(request, keypadSchema).code),
    tag: (lock, request) => lock.tag(bodyOf(request, z.object({ uid: readingSchema })).uid),
    finger: (lock, request) => lock.finger(bodyOf(request, z.object({ id: readingSchema })).id),
    "battery-swap": (lock) => lock.batterySwap(),
    "factory-reset": (lock) => lock.factoryReset(),
    button: (lock) => lock.pressButton(),
    restart: (lock) => lock.restart(),
  };
  const readLock = onLock(() => {});
  const changeLock = onLock((lock, request) => lock.set(bodyOf(request, lockChangesSchema)));
  app.get("/locks", async () => simulator.locks().map((lock) => lock.snapshot()));
  app.post("/locks", async (request) =>
    simulator.addLock(bodyOf(request, newLockSchema)).snapshot()
  );
  app.get("/locks/:hw", readLock);
  app.patch("/locks/:hw", changeLock);
  for (const [name, act] of Object.entries(lockActions))
    app.post(`/locks/:hw/${name}`, onLock(act));

  const readGateway = onGateway(() => {});
  const resetGateway = onGateway((gateway) => gateway.factoryReset());
  const changeGateway = onGateway((gateway, request) =>
    gateway.set(bodyOf(request, gatewayChangesSchema))
  );
  app.get("/gateways", async () => simulator.gateways().map((gateway) => gateway.snapshot()));
  app.post("/gateways", async (request) =>
    simulator.addGateway(bodyOf(request, newGatewaySchema)).snapshot()
  );
  app.get("/gateways/:hw", readGateway);
  app.patch("/gateways/:hw", changeGateway);
  app.post("/gateways/:hw/factory-reset", resetGateway);

  app.get("/mail", async ({ query }) => simulator.mail.inbox(mailQuerySchema.parse(query).to));
}
