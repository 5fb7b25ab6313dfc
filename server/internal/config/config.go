// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

// Config holds the settings that docs/server.md describes.
type Config struct {
	DatabaseURL    string         `env:"DATABASE_URL" envDefault:"postgres://localhost/veldmark?sslmode=disable"`
	PackDirectory  string         `env:"PACK_DIR" envDefault:"build/pack"`
	ListenAddress  string         `env:"LISTEN_ADDRESS" envDefault:":8080"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
}

// Parse reads a Config from environment, whose entries have the form of os.Environ.
func Parse(environment []string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	return settings, nil
}
