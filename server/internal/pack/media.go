package pack

import (
	"context"
	"os"
	"runtime"

	"golang.org/x/sync/errgroup"

	"veldmark/server/internal/contentdb"
	"veldmark/server/internal/media"
	"veldmark/server/internal/parkdata"
	"veldmark/server/internal/validation"
)

type stagedMedia struct {
	photos []contentdb.Photo
	sounds []contentdb.Sound
}

// stageMedia prepares the photos and sounds of data in parallel and calls completeStep after each.
// An unusable input file goes to report; the returned error is a write failure or a cancellation.
func stageMedia(
	ctx context.Context, data *parkdata.Data, staging *stagingArea, report *validation.Report, completeStep func(),
) (stagedMedia, error) {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(runtime.GOMAXPROCS(0))
	startTask := func(task func() error) {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			defer completeStep()
			return task()
		})
	}

	staged := stagedMedia{make([]contentdb.Photo, len(data.Photos)), make([]contentdb.Sound, len(data.Sounds))}
	photoCounts := map[string]int{}
	for index, file := range data.Photos {
		staged.photos[index] = contentdb.Photo{Credit: file, SortOrder: photoCounts[file.SpeciesID]}
		photoCounts[file.SpeciesID]++
		startTask(func() error { return stagePhoto(&staged.photos[index], staging, report) })
	}
	for index, file := range data.Sounds {
		staged.sounds[index] = contentdb.Sound{Credit: file}
		startTask(func() error { return stageSound(&staged.sounds[index], staging, report) })
	}
	return staged, group.Wait()
}

// stagePhoto sets the paths and the size of photo.
func stagePhoto(photo *contentdb.Photo, staging *stagingArea, report *validation.Report) error {
	prepared, err := readPhoto(photo.Credit.Path)
	if err != nil {
		report.AddFileError(photo.Credit.Path, err)
		return nil
	}
	photo.Width, photo.Height = prepared.Width, prepared.Height
	if photo.FilePath, err = staging.addMedia(prepared.Data, ".jpg"); err != nil {
		return err
	}
	if photo.SortOrder > 0 {
		return nil
	}
	thumbnail, err := prepared.EncodeThumbnail()
	if err != nil {
		return err
	}
	photo.ThumbnailPath, err = staging.addMedia(thumbnail, ".jpg")
	return err
}

// stageSound sets the path of sound.
func stageSound(sound *contentdb.Sound, staging *stagingArea, report *validation.Report) error {
	data, err := readSound(sound.Credit.Path)
	if err != nil {
		report.AddFileError(sound.Credit.Path, err)
		return nil
	}
	sound.FilePath, err = staging.addMedia(data, ".mp3")
	return err
}

func readPhoto(path string) (media.Photo, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return media.Photo{}, err
	}
	return media.PreparePhoto(data)
}

func readSound(path string) ([]byte, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	return data, media.CheckSound(data)
}
