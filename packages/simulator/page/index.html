<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Simulator – Smart Lock Manager</title>
    <link rel="icon" href="/sim/page/icon.svg" />
    <link rel="stylesheet" href="/sim/page/style.css" />
    <link rel="stylesheet" href="/sim/page/lock.css" />
    <script type="module" src="/sim/page/main.js"></script>
  </head>
  <body>
    <header class="top">
      <div>
        <h1>Simulator</h1>
        <p class="muted">The doors, gateways and mail that the demo works with.</p>
      </div>
      <nav>
        <a class="button narrow" href="#mail-title">Mail and gateways</a>
        <a class="button" href="/" target="_blank">Open the app</a>
      </nav>
    </header>
    <p id="offline" class="problem" role="alert" hidden>
      The simulator is not answering, so this page is out of date. It tries again by itself.
    </p>
    <main>
      <section aria-labelledby="locks-title">
        <div class="bar">
          <h2 id="locks-title">Locks <span id="lock-count" class="muted"></span></h2>
          <input
            id="filter"
            type="search"
            aria-label="Find a device"
            placeholder="Door sign or hardware ID"
          />
          <select id="state" aria-label="Which locks to show">
            <option value="all">All locks</option>
            <option value="setup">Ready to pair</option>
            <option value="paired">Paired</option>
            <option value="away">Out of range</option>
          </select>
          <button id="add-matter">Add a Matter lock</button>
          <button id="add-lock" class="primary">Add lock</button>
        </div>
        <div id="matter" class="stack" hidden>
          <p>
            <span id="hub-state" class="badge"></span> Its setup code is
            <strong id="setup-code"></strong>
          </p>
          <div id="matter-locks" class="grid"></div>
        </div>
        <p id="no-locks" class="empty" hidden></p>
        <div id="locks" class="grid"></div>
        <button id="more" hidden></button>
      </section>
      <div class="side">
        <section aria-labelledby="mail-title">
          <div class="bar"><h2 id="mail-title">Mailbox</h2></div>
          <p id="no-mail" class="empty" hidden>
            No mail yet. Sign-in codes and invites arrive here.
          </p>
          <div id="mail" class="stack" role="log" aria-label="Mail" tabindex="0"></div>
        </section>
        <section aria-labelledby="gateways-title">
          <div class="bar">
            <h2 id="gateways-title">Gateways</h2>
            <button id="add-gateway">Add gateway</button>
          </div>
          <p id="no-gateways" class="empty" hidden></p>
          <div id="gateways" class="stack"></div>
        </section>
      </div>
    </main>
    <p id="toast" role="status"></p>

    <template id="lock-template">
      <article class="card lock">
        <header>
          <h3 data-part="name" dir="auto"></h3>
          <span class="badge" data-part="mode"></span>
        </header>
        <div class="door">
          <div class="body">
            <div class="display" data-part="display" role="status"></div>
            <div class="keys" data-part="keys" role="group" aria-label="Keypad"></div>
            <div class="readers">
              <button data-action="tag">Tag</button>
              <button data-action="finger">Finger</button>
            </div>
          </div>
          <div class="gap" aria-hidden="true"><span class="bolt"></span></div>
          <div class="frame">
            <strong data-part="bolt" role="status"></strong>
            <span class="battery" aria-hidden="true"><span data-part="charge"></span></span>
            <span data-part="battery"></span>
            <span class="muted" data-part="slots"></span><span class="muted" data-part="id"></span>
            <span class="warning" data-part="notes"></span>
          </div>
        </div>
        <label class="check"><input type="checkbox" name="in_range" /> In range of phones</label>
        <details>
          <summary>More controls</summary>
          <label class="check">
            <input type="checkbox" name="gateway_range" /> In range of gateways
          </label>
          <label class="field">
            Battery <input type="range" name="battery_pct" min="0" max="100" />
          </label>
          <label class="field">Door sign <input name="label" maxlength="80" /></label
          ><label class="field">Tag UID <input data-part="uid" value="04A2245B" /></label>
          <label class="field">Finger name <input data-part="finger" value="right-thumb" /></label>
          <label class="field">
            Set its clock (your time) <input type="datetime-local" data-part="clock" />
          </label>
          <p class="muted" data-part="time"></p>
          <div class="actions">
            <button data-action="clock">Set clock</button>
            <button data-action="button">Inside button</button>
            <button data-action="battery-swap">Swap battery</button>
            <button data-action="factory-reset" class="danger">Factory reset</button>
          </div>
        </details>
      </article>
    </template>

    <template id="matter-lock-template">
      <article class="card lock">
        <header>
          <h3 data-part="name"></h3>
          <span class="badge" data-part="mode"></span>
        </header>
        <div class="door">
          <div class="body">
            <div class="display" data-part="display" role="status"></div>
            <div class="keys" data-part="keys" role="group" aria-label="Keypad"></div>
          </div>
          <div class="gap" aria-hidden="true"><span class="bolt"></span></div>
          <div class="frame">
            <strong data-part="bolt" role="status"></strong>
            <span class="muted" data-part="users"></span>
          </div>
        </div>
        <p>Pairing code <strong data-part="code"></strong></p>
        <label class="check"><input type="checkbox" name="powered" /> Has power</label>
      </article>
    </template>

    <template id="gateway-template">
      <article class="card">
        <header>
          <h3 data-part="name"></h3>
          <span class="badge" data-part="mode"></span>
        </header>
        <label class="check">
          <input type="checkbox" name="online" /> <span data-part="network"></span>
        </label>
        <details>
          <summary>More controls</summary>
          <label class="field">
            Delay in ms <input type="number" name="delay_ms" min="0" step="100" />
          </label>
          <div class="actions">
            <button data-action="factory-reset" class="danger">Factory reset</button>
          </div>
        </details>
      </article>
    </template>

    <template id="mail-template">
      <article class="card mail">
        <h3 data-part="subject" dir="auto"></h3>
        <p class="muted" data-part="to"></p>
        <p class="text" data-part="text" dir="auto"></p>
      </article>
    </template>
  </body>
</html>
