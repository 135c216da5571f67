import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";
import { keypadSchema } from "./control";

export const matterLockSchema = z.strictObject({
  shape: z.enum(["basic", "schedules", "no_pins"]).default("basic"),
  powered: z.boolean().default(true),
});
type MatterLockSettings = z.infer<typeof matterLockSchema>;

/** A lock without power has only the first three. */
export interface MatterLockSnapshot extends MatterLockSettings {
  number: number;
  pairing_code?: string;
  paired?: boolean;
  open?: boolean;
  users?: number;
}

/** Matter locks behind a hub. Whoever hosts the simulator supplies them. */
export interface MatterLocks {
  snapshot(): {
    hub: { setup_code: string; connected: boolean } | null;
    locks: MatterLockSnapshot[];
  };
  add(settings: MatterLockSettings): Promise<MatterLockSnapshot>;
  setPower(number: number, powered: boolean): Promise<MatterLockSnapshot>;
  keypad(number: number, code: string): Promise<boolean>;
}

export function addMatterRoutes(app: FastifyInstance, matter: MatterLocks): void {
  const numberOf = ({ params }: FastifyRequest): number => Number((params as { n: string }).n);
  app.get("/matter-locks", async () => matter.snapshot());
  app.post("/matter-locks", async ({ body }) => matter.add(matterLockSchema.parse(body ?? {})));
  app.patch("/matter-locks/:n", async (request) =>
    matter.setPower(
      numberOf(request),
      z.strictObject({ powered: z.boolean() }).parse(request.body).powered
    )
  );
  app.post("/matter-locks/:n/keypad", async (request) => {
    const { code } = keypadSchema.parse(request.body ?? {});
    return { granted: await matter.keypad(numberOf(request), code.replace("#", "")) };
  });
}
