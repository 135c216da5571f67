import { Refusal } from "@smartlock/domain";

/** Never an argument, which other users of the computer could read. */
export async function readSecret(setting: string, question: string): Promise<string> {
  const given = process.env[setting];
  if (given !== undefined) return given;
  if (!process.stdin.isTTY) {
    throw new Refusal("setting", `Set ${setting}, since there is no terminal to ask in.`);
  }
  const { default: prompt } = await import("@inquirer/password");
  return prompt({ message: question, mask: true }, { output: process.stderr }).catch(() => {
    throw new Refusal("cancelled", "Cancelled.");
  });
}
