package httpapi

import (
	"context"
	"time"

	"github.com/gofiber/fiber/v3"

	"veldmark/server/api"
)

const pingTimeout = time.Second

func (h *handlers) GetHealth(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), pingTimeout)
	defer cancel()
	health := api.Health{IsDatabaseReachable: h.Database.Pool.PingContext(ctx) == nil}
	if pack, err := h.Packs.Current(); err == nil {
		health.PackVersion = &pack.Manifest.Version
	}
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.JSON(health)
}
