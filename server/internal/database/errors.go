package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsUnavailable reports whether err means that PostgreSQL is unreachable, restarting or overloaded.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	code := getErrorCode(err)
	return isConnectError || isNetworkError ||
		errors.Is(err, context.DeadlineExceeded) || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) ||
		pgerrcode.IsConnectionException(code) || pgerrcode.IsOperatorIntervention(code)
}

// IsNotCreated reports whether err means that the database does not exist.
func IsNotCreated(err error) bool {
	return getErrorCode(err) == pgerrcode.InvalidCatalogName
}

// IsNotMigrated reports whether err means that a table is missing.
func IsNotMigrated(err error) bool {
	return getErrorCode(err) == pgerrcode.UndefinedTable
}

func getErrorCode(err error) string {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return postgresError.Code
	}
	return ""
}
