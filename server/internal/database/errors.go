package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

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

// DescribeCause returns the cause of a connection error in one line. The driver's own message has a
// line for each address and TLS mode that it tried.
func DescribeCause(err error) string {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return postgresError.Message
	}
	if networkError, isNetworkError := errors.AsType[*net.OpError](err); isNetworkError {
		return networkError.Error()
	}
	return strings.Join(strings.Fields(err.Error()), " ")
}

func getErrorCode(err error) string {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return postgresError.Code
	}
	return ""
}
