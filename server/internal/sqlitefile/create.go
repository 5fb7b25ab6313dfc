// Package sqlitefile writes a complete SQLite database file in one call.
package sqlitefile

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"

	_ "modernc.org/sqlite" // registers the sqlite driver
)

// Row maps column names to values. All rows of a table have the same columns.
type Row map[string]any

// Table is the name and the rows of one table.
type Table struct {
	name     string
	rowCount int
	buildRow func(index int) Row
}

// NewTable returns a table with one row for each item.
func NewTable[T any](name string, items []T, buildRow func(T) Row) Table {
	return Table{name, len(items), func(index int) Row { return buildRow(items[index]) }}
}

// NewTableFromRows returns a table with the given rows.
func NewTableFromRows(name string, rows []Row) Table {
	return Table{name, len(rows), func(index int) Row { return rows[index] }}
}

// Create makes a database at path, runs schema and fills the tables in order, with foreign keys
// enforced. Equal arguments give identical files.
func Create(ctx context.Context, path, schema string, tables []Table) (err error) {
	// A failed file is discarded, so it needs no journal.
	const pragmas = "?_pragma=journal_mode(off)&_pragma=synchronous(off)&_pragma=foreign_keys(on)"
	database, err := sql.Open("sqlite", "file:"+url.PathEscape(path)+pragmas)
	if err != nil {
		return fmt.Errorf("open %s: %w", path, err)
	}
	defer func() { err = errors.Join(err, database.Close()) }()

	if _, err := database.ExecContext(ctx, schema); err != nil {
		return fmt.Errorf("create schema in %s: %w", path, err)
	}
	for _, table := range tables {
		if err := insertRows(ctx, database, table); err != nil {
			return fmt.Errorf("insert into table %s of %s: %w", table.name, path, err)
		}
	}
	if _, err := database.ExecContext(ctx, "VACUUM"); err != nil {
		return fmt.Errorf("vacuum %s: %w", path, err)
	}
	return nil
}

func insertRows(ctx context.Context, database *sql.DB, table Table) error {
	if table.rowCount == 0 {
		return nil
	}
	columns := slices.Sorted(maps.Keys(table.buildRow(0)))

	transaction, err := database.BeginTx(ctx, nil)
	if err != nil {
		return err
	}
	defer func() { _ = transaction.Rollback() }() // has no effect after Commit
	statement, err := transaction.PrepareContext(ctx, fmt.Sprintf("INSERT INTO %s (%s) VALUES (?%s)",
		table.name, strings.Join(columns, ", "), strings.Repeat(", ?", len(columns)-1)))
	if err != nil {
		return err
	}
	defer statement.Close()

	values := make([]any, len(columns))
	for rowIndex := range table.rowCount {
		row := table.buildRow(rowIndex)
		for index, column := range columns {
			values[index] = row[column]
		}
		if _, err := statement.ExecContext(ctx, values...); err != nil {
			return err
		}
	}
	return transaction.Commit()
}
