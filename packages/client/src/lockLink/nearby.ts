import type { Advert, Radio } from "@smartlock/protocol";

/** The devices in range, from one shared scan. */
export class Nearby {
  readonly adverts = new Map<string, Advert>();
  private scanning: Promise<() => void> | null = null;

  constructor(
    private readonly radio: Radio | null,
    private readonly onChange: (hardwareId: string, before: Advert | undefined) => void
  ) {}

  /** Resolves once those in range now are known. */
  async scan(): Promise<void> {
    if (!this.radio) return;
    const scanning: Promise<() => void> = (this.scanning ??= this.radio.scan({
      found: (advert) => this.set(advert.hardware_id, advert),
      lost: (hardwareId) => this.set(hardwareId, null),
    }));
    await scanning.catch((error: unknown) => {
      if (this.scanning === scanning) this.scanning = null;
      throw error;
    });
  }

  stop(): void {
    void this.scanning?.then(
      (stop) => {
        stop();
        if (!this.scanning)
          for (const hardwareId of [...this.adverts.keys()]) this.set(hardwareId, null);
      },
      () => {}
    );
    this.scanning = null;
  }

  private set(hardwareId: string, advert: Advert | null): void {
    const before = this.adverts.get(hardwareId);
    if (advert) this.adverts.set(hardwareId, advert);
    else this.adverts.delete(hardwareId);
    this.onChange(hardwareId, before);
  }
}
