#!/bin/sh
# Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL on a spare loopback port.
#   scripts/with-postgres.sh npx vitest run --project node packages/server
set -eu

[ $# -gt 0 ] || { echo "usage: $0 COMMAND [ARGUMENT...]" >&2; exit 2; }

# Debian keeps the server's programs off the PATH.
bin=$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1)
[ -x "$bin/initdb" ] && PATH="$bin:$PATH"
command -v initdb >/dev/null || {
  echo "PostgreSQL's initdb was not found. Install PostgreSQL, and put its programs on the PATH." >&2
  exit 1
}

folder=$(mktemp -d /tmp/smartlock-postgres.XXXXXX)
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  user=$(id -un postgres 2>/dev/null || echo nobody)
  chown "$user" "$folder"
  as_owner() { (cd "$folder" && runuser -u "$user" -- env PATH="$PATH" "$@"); }
else
  as_owner() { "$@"; }
fi

stop() {
  as_owner pg_ctl -D "$folder/data" -m immediate stop >/dev/null 2>&1 || true
  rm -rf "$folder"
}
trap stop EXIT
trap 'exit 130' INT TERM

port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => {
  process.stdout.write(String(s.address().port)); s.close(); })')
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"
chmod 644 "$folder/password"

as_owner initdb -D "$folder/data" -U smartlock --pwfile "$folder/password" -A scram-sha-256 \
  -E UTF8 --locale C --no-sync >/dev/null
# The machine's crash is no concern of data that is thrown away.
as_owner pg_ctl -D "$folder/data" -l "$folder/log" -w \
  -o "-p $port -h 127.0.0.1 -k $folder -c fsync=off -c max_connections=300" start >/dev/null || {
  cat "$folder/log" >&2
  exit 1
}

export TEST_DATABASE_URL="postgres://smartlock:$password@127.0.0.1:$port/postgres"
"$@"
