package media

import (
	"fmt"

	"github.com/gabriel-vasile/mimetype"
)

// CheckSound returns an error unless data is an MP3 file, which both phone platforms play.
func CheckSound(data []byte) error {
	if mediaType := mimetype.Detect(data); !mediaType.Is("audio/mpeg") {
		return fmt.Errorf("media type is %s, expected audio/mpeg", mediaType)
	}
	return nil
}
