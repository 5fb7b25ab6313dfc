package content

import (
	"bytes"
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"

	"go.yaml.in/yaml/v3"

	"veldmark/server/internal/validation"
)

var (
	yamlErrorPattern  = regexp.MustCompile(`(?s)^(?:yaml: )?line (\d+): (.*)$`)
	unknownKeyPattern = regexp.MustCompile(`^field (.*) not found in type .*$`)
)

// Load reads directory and adds every error to report. It returns the entries that it could decode,
// which are valid only if report stays empty. Positions need CheckPositions.
func Load(directory string, report *validation.Report) *Content {
	gateTimesPath := filepath.Join(directory, "gate-times.yaml")
	content := &Content{
		Species:    loadEntries[Species](filepath.Join(directory, "species"), report),
		Families:   loadEntries[Family](filepath.Join(directory, "families"), report),
		Places:     loadEntries[Place](filepath.Join(directory, "places"), report),
		FieldNotes: loadEntries[FieldNote](filepath.Join(directory, "field-notes"), report),
		Prides:     loadEntries[Pride](filepath.Join(directory, "prides.yaml"), report),
		GateTimes:  loadEntries[GateTimes](gateTimesPath, report),
	}
	content.checkReferences(report)
	content.checkScientificNames(report)
	content.checkSizeClasses(report)
	content.checkSensitivity(report)
	content.checkMonths(gateTimesPath, report)
	return content
}

type entryPointer[T any] interface {
	*T
	setOrigin(origin Origin)
}

// loadEntries decodes root, which is a YAML file or a directory tree of them.
func loadEntries[T any, P entryPointer[T]](root string, report *validation.Report) []T {
	var entries []T
	err := filepath.WalkDir(root, func(path string, file fs.DirEntry, err error) error {
		if err == nil && filepath.Ext(path) == ".yaml" && !strings.HasPrefix(file.Name(), ".") {
			entries = append(entries, loadFile[T, P](path, report)...)
		}
		return err
	})
	if err != nil {
		report.AddFileError(root, err)
	}
	return entries
}

func loadFile[T any, P entryPointer[T]](path string, report *validation.Report) []T {
	data, err := os.ReadFile(path)
	if err != nil {
		report.AddFileError(path, err)
		return nil
	}
	// Only a Decoder detects unknown keys and only a Node has line numbers, so both parse the file.
	reportYAMLErrors(path, decodeStrictly(data, new([]T)), report)
	var nodes []yaml.Node
	if yaml.Unmarshal(data, &nodes) != nil {
		return nil
	}

	entries := make([]T, len(nodes))
	for index := range nodes {
		origin := Origin{path, &nodes[index]}
		entry := P(&entries[index])
		trimScalars(origin.node)
		if origin.node.Decode(entry) == nil {
			checkFields(entry, origin, report)
		}
		entry.setOrigin(origin)
	}
	return entries
}

func decodeStrictly(data []byte, target any) error {
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	if err := decoder.Decode(target); err != nil && !errors.Is(err, io.EOF) {
		return err
	}
	if !errors.Is(decoder.Decode(new(yaml.Node)), io.EOF) {
		return errors.New("file has more than one YAML document")
	}
	return nil
}

// trimScalars removes surrounding white space, such as the final newline of a block scalar.
func trimScalars(node *yaml.Node) {
	node.Value = strings.TrimSpace(node.Value)
	for _, child := range node.Content {
		trimScalars(child)
	}
}

func reportYAMLErrors(path string, err error, report *validation.Report) {
	if err == nil {
		return
	}
	messages := []string{err.Error()}
	if typeError, ok := errors.AsType[*yaml.TypeError](err); ok {
		messages = typeError.Errors
	}
	for _, message := range messages {
		location := validation.Location{Path: path}
		if match := yamlErrorPattern.FindStringSubmatch(message); match != nil {
			location.Line, _ = strconv.Atoi(match[1]) // the pattern matches only digits
			message = match[2]
		}
		report.Addf(location, "%s", unknownKeyPattern.ReplaceAllString(message, `unknown key "$1"`))
	}
}
