export type RadioState = "on" | "off" | "permission_needed" | "permission_denied" | "unsupported";

export interface Advert {
  hardware_id: string;
  kind: "lock" | "gateway";
  setup: boolean;
  /** 16 bits that change whenever the lock has something new to report. */
  news: number;
  rssi: number;
}

export interface ScanListener {
  /** A device came into range, or its advert changed. */
  found(advert: Advert): void;
  lost(hardwareId: string): void;
}

export interface ConnectionListener {
  packet(packet: Uint8Array): void;
  /** The other side or the radio ended the connection. */
  closed(): void;
}

export interface Connection {
  /** The MTU less 3. */
  packetBytes: number;
  write(packet: Uint8Array): Promise<void>;
  close(): void;
}

export interface Radio {
  /** Never prompts. */
  state(): RadioState;
  onState(listener: (state: RadioState) => void): () => void;
  /** Prompts if it may, and resolves once the state is known. */
  requestPermission(): Promise<RadioState>;
  /**
   * Resolves, to a function that stops it, once the devices now in range have been reported. While
   * the state is not `on`, every device is lost; the scan goes on by itself when it is again.
   */
  scan(listener: ScanListener): Promise<() => void>;
  /** Rejects with a LinkError, within its own deadline. */
  connect(hardwareId: string, listener: ConnectionListener): Promise<Connection>;
}
