// Package validation collects input errors, so that one run reports all of them.
package validation

import (
	"cmp"
	"errors"
	"fmt"
	"io/fs"
	"slices"
	"strings"
	"sync"

	"veldmark/server/internal/tabular"
)

// Location is a position in an input file. Line is 0 if the error concerns the whole file.
type Location struct {
	Path string
	Line int
}

func (l Location) String() string {
	if l.Line == 0 {
		return l.Path
	}
	return fmt.Sprintf("%s:%d", l.Path, l.Line)
}

// Report collects errors. The zero value is empty, and its methods are safe for concurrent use.
type Report struct {
	mutex   sync.Mutex
	entries []entry
}

type entry struct {
	Location
	message string
}

// Addf records an error at location.
func (r *Report) Addf(location Location, format string, arguments ...any) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.entries = append(r.entries, entry{location, fmt.Sprintf(format, arguments...)})
}

// AddFileError records that the file at path cannot be read or parsed. Joined errors become
// separate entries.
func (r *Report) AddFileError(path string, err error) {
	if joined, ok := err.(interface{ Unwrap() []error }); ok {
		for _, cause := range joined.Unwrap() {
			r.AddFileError(path, cause)
		}
		return
	}
	if pathError, ok := errors.AsType[*fs.PathError](err); ok {
		err = pathError.Err
	}
	location := Location{Path: path}
	if rowError, ok := errors.AsType[*tabular.RowError](err); ok {
		location.Line, err = rowError.RowNumber, rowError.Cause
	}
	for message := range strings.SplitSeq(err.Error(), "\n") {
		r.Addf(location, "%s", message)
	}
}

// Err returns nil for an empty report, and otherwise an error with one line for each entry, sorted
// by location.
func (r *Report) Err() error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if len(r.entries) == 0 {
		return nil
	}
	slices.SortStableFunc(r.entries, func(a, b entry) int {
		return cmp.Or(cmp.Compare(a.Path, b.Path), cmp.Compare(a.Line, b.Line))
	})
	lines := make([]string, len(r.entries))
	for index, entry := range r.entries {
		lines[index] = fmt.Sprintf("%s: %s", entry.Location, entry.message)
	}
	return fmt.Errorf("validation errors (%d):\n%s", len(lines), strings.Join(lines, "\n"))
}
