package observation

import (
	"context"
	"fmt"
	"io"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
)

const (
	copyBatchSize = 5_000

	stagingTable           = "staged_observations"
	createStagingStatement = `CREATE TEMPORARY TABLE ` + stagingTable + ` (LIKE observations) ON COMMIT DROP`
	// COPY cannot skip duplicates, so rows pass through the staging table.
	mergeStatement = `INSERT INTO observations SELECT * FROM ` + stagingTable + ` ON CONFLICT (id) DO NOTHING`
)

var copyColumns = []string{"id", "species_id", "lat", "lon", "observed_on", "source"}

// ImportResult counts the outcomes of the records in one file.
type ImportResult struct {
	AddedCount     int64
	DuplicateCount int64
	SkipCounts     SkipCounts
}

// Import stores the usable records in reader in one transaction, and ignores those whose id is
// already stored. Its memory use does not depend on the number of records.
func (store *Store) Import(ctx context.Context, reader io.Reader, options ReadOptions) (ImportResult, error) {
	connection, err := store.database.Pool.Conn(ctx)
	if err != nil {
		return ImportResult{}, err
	}
	defer connection.Close()
	var result ImportResult
	// Neither GORM nor database/sql exposes COPY.
	err = connection.Raw(func(driverConnection any) error {
		return pgx.BeginFunc(ctx, driverConnection.(*stdlib.Conn).Conn(), func(transaction pgx.Tx) (err error) {
			result, err = importRecords(ctx, transaction, reader, options)
			return err
		})
	})
	return result, err
}

func importRecords(ctx context.Context, transaction pgx.Tx, reader io.Reader, options ReadOptions) (ImportResult, error) {
	if _, err := transaction.Exec(ctx, createStagingStatement); err != nil {
		return ImportResult{}, fmt.Errorf("create staging table: %w", err)
	}
	writer := stagingWriter{transaction: transaction}
	skipCounts, err := ReadRecords(reader, options, func(record Observation) error { return writer.addRecord(ctx, record) })
	if err != nil {
		return ImportResult{}, err
	}
	if err := writer.flushBatch(ctx); err != nil {
		return ImportResult{}, err
	}
	merged, err := transaction.Exec(ctx, mergeStatement)
	if err != nil {
		return ImportResult{}, fmt.Errorf("insert observations: %w", err)
	}
	return ImportResult{
		AddedCount:     merged.RowsAffected(),
		DuplicateCount: writer.stagedCount - merged.RowsAffected(),
		SkipCounts:     skipCounts,
	}, nil
}

type stagingWriter struct {
	transaction pgx.Tx
	batch       []Observation
	stagedCount int64
}

func (writer *stagingWriter) addRecord(ctx context.Context, record Observation) error {
	writer.batch = append(writer.batch, record)
	if len(writer.batch) < copyBatchSize {
		return nil
	}
	return writer.flushBatch(ctx)
}

func (writer *stagingWriter) flushBatch(ctx context.Context) error {
	rows := pgx.CopyFromSlice(len(writer.batch), func(index int) ([]any, error) {
		record := writer.batch[index]
		return []any{record.ID, record.SpeciesID, record.Lat, record.Lon, record.ObservedOn, record.Source}, nil
	})
	copiedCount, err := writer.transaction.CopyFrom(ctx, pgx.Identifier{stagingTable}, copyColumns, rows)
	if err != nil {
		return fmt.Errorf("copy observations: %w", err)
	}
	writer.stagedCount += copiedCount
	writer.batch = writer.batch[:0]
	return nil
}
