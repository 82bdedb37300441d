// Package migrations embeds the SQL migrations. A released migration is never edited or renumbered.
package migrations

import "embed"

// Files holds the migrations in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
