package httpapi

import (
	"errors"

	"github.com/gofiber/fiber/v3"
)

const immutableCacheControl = "public, max-age=31536000, immutable"

var errPackFileNotFound = fiber.NewError(fiber.StatusNotFound, "the path is not in the published pack")

func (h *handlers) GetPackManifest(c fiber.Ctx) error {
	h.Packs.Refresh(c.Context())
	pack, err := h.Packs.Current()
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderCacheControl, "no-cache")
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSONCharsetUTF8)
	return c.Send(pack.ManifestJSON)
}

func (h *handlers) getPackFile(c fiber.Ctx) error {
	filePath, isPublished := h.Packs.FindFile(c.Context(), c.Params("*"))
	if !isPublished {
		return errPackFileNotFound
	}
	err := c.SendFile(filePath, fiber.SendFile{ByteRange: true})
	if httpError, isHTTPError := errors.AsType[*fiber.Error](err); isHTTPError && httpError.Code == fiber.StatusNotFound {
		// Fiber's message contains filePath.
		h.Logger.Warn("pack file is missing", "filePath", filePath)
		return errPackFileNotFound
	}
	if err != nil {
		return err
	}
	if status := c.Response().StatusCode(); status >= fiber.StatusBadRequest {
		return fiber.NewError(status)
	}
	c.Set(fiber.HeaderCacheControl, immutableCacheControl)
	corkResponse(c)
	return nil
}
