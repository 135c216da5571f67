import { finishWith, offlinePhone, type SavedPhone } from "./offlinePhone";

declare const INPUT: SavedPhone;

async function story() {
  const { clock, door, stored, errors, newClient } = offlinePhone(INPUT);

  async function act(work) {
    const result = await clock.until(work);
    await clock.advance(3000);
    return result;
  }

  async function launch() {
    const client = newClient();
    await act(client.start());
    return client;
  }

  let client = await launch();
  const request = { hardware_id: door.hardwareId, name: "Tür 🔑", group: "Süd" };
  const lock_id = await act(client.pairing.pair(request));
  const schedule = { from: null, to: null, weekly: [] };
  const draft = { holder_name: "Zoë", contact: null, pin: "482915", invite_email: null, schedule };
  const [grant_id] = await act(client.grants.create([{ lock_id, draft }]));
  const look = () => ({ state: client.grants.find(grant_id).state, opens: door.keypad(draft.pin) });
  const given = look();

  await act(client.stop());
  client = await launch();
  await act(client.grants.revoke([grant_id]));
  const revoked = look();
  await clock.advance(10_000);
  await act(client.stop());
  const version = HermesInternal.getRuntimeProperties()["OSS Release Version"];
  return { version, lock_id, grant_id, given, revoked, errors, stored: [...stored] };
}

finishWith(story());
