//go:build !linux

package httpapi

import "github.com/gofiber/fiber/v3"

// corkResponse does nothing, because TCP_CORK is specific to Linux.
func corkResponse(fiber.Ctx) {}
