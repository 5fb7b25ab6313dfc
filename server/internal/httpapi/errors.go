package httpapi

import (
	"errors"
	"fmt"
	"io"
	"log/slog"

	"github.com/gofiber/fiber/v3"

	"veldmark/server/api"
	"veldmark/server/internal/catalog"
	"veldmark/server/internal/database"
	"veldmark/server/internal/observation"
)

const maxDiscardedBytes = 64 << 20

// mapError returns the response for err. The message of an unexpected error is never sent.
func mapError(err error) (status int, message string) {
	httpError, isHTTPError := errors.AsType[*fiber.Error](err)
	switch {
	case isHTTPError:
		return httpError.Code, httpError.Message
	case errors.Is(err, observation.ErrInvalidCursor):
		return fiber.StatusBadRequest, err.Error()
	case errors.Is(err, catalog.ErrNoPack), errors.Is(err, catalog.ErrNoPlantIndex):
		return fiber.StatusServiceUnavailable, err.Error()
	case database.IsUnavailable(err), database.IsNotMigrated(err):
		return fiber.StatusServiceUnavailable, "the database is unavailable"
	default:
		return fiber.StatusInternalServerError, "internal server error"
	}
}

func (h *handlers) handleError(c fiber.Ctx, err error) error {
	status, message := mapError(err)
	if status >= fiber.StatusInternalServerError {
		level := slog.LevelError
		if status == fiber.StatusServiceUnavailable {
			level = slog.LevelWarn
		}
		h.Logger.Log(c.Context(), level, "request failed", "method", c.Method(), "path", c.Path(), "status", status, "error", err)
	}
	discardRequestBody(c)
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Status(status).JSON(api.ErrorBody{Message: message})
}

// discardRequestBody reads the rest of a refused upload. Closing a connection with unread data
// resets it, and the client then sees a network error instead of the error response.
func discardRequestBody(c fiber.Ctx) {
	if body := c.BodyStream(); body != nil {
		_, _ = io.CopyN(io.Discard, body, maxDiscardedBytes)
	}
}

func newHTTPError(status int, format string, values ...any) error {
	return fiber.NewError(status, fmt.Sprintf(format, values...))
}
