import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { OPEN_ROUTES, SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from "@/constants/routes";

/** A folder with a layout is one route of the root stack; the files of any other are each one. */
function routesIn(folder, prefix = "") {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name);
    const name = prefix + entry.name.replace(/\.tsx$/, "");
    if (entry.isFile()) return /^[_+]/.test(entry.name) ? [] : [name];
    return existsSync(join(path, "_layout.tsx")) ? [name] : routesIn(path, `${name}/`);
  });
}

test("no route escapes the sign-in guard", () => {
  const guarded = [...SIGNED_IN_ROUTES, ...SIGNED_OUT_ROUTES, ...OPEN_ROUTES];
  expect(guarded.sort()).toEqual(routesIn(join(__dirname, "../../app")).sort());
});
