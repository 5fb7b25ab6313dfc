// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount    = 10
	maxConnectionIdleTime = 5 * time.Minute
	defaultConnectTimeout = 3 * time.Second
)

// Database is one connection pool with its GORM handle.
type Database struct {
	Pool *sql.DB
	ORM  *gorm.DB
}

// Open returns a pool that connects on first use, so it succeeds while PostgreSQL is down.
func Open(databaseURL string) (*Database, error) {
	connectionConfig, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		DisableAutomaticPing: true,
		Logger:               logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	return &Database{Pool: pool, ORM: orm}, nil
}

// Close closes every connection.
func (database *Database) Close() error {
	return database.Pool.Close()
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = defaultConnectTimeout
	}
	return connectionConfig, nil
}
