import type { PersonRecord } from "@smartlock/domain";
import type { ViewContext } from "./context";
import { PublishedMap } from "./publishedMap";
import { reuse } from "./reuse";
import { personIdsWith, shownPerson } from "./shownPerson";
import type { ClientState } from "./state";

/** The app's `people`. One who lies in a pack stays there until they are read. */
export class PublishedPeople {
  private readonly people = new PublishedMap<PersonRecord>({
    finish: (id) => this.show(id),
    idsWith: (by, term) => personIdsWith(this.context, by, term),
  });

  constructor(private readonly context: ViewContext) {}

  after(changedIds: string[]): ClientState["people"] {
    for (const id of changedIds) {
      if (this.context.db.tables.person.unparsedIn(id)) this.people.set(id, undefined, false);
      else this.show(id);
    }
    return this.people.map;
  }

  private show(id: string): void {
    const stored = this.context.db.tables.person.get(id);
    this.people.set(id, stored && reuse(this.people.peek(id), shownPerson(stored)));
  }
}
