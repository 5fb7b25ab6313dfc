package content

import (
	"strconv"
	"strings"

	"go.yaml.in/yaml/v3"

	"veldmark/server/internal/validation"
)

// Origin is the file and YAML node from which an entry was decoded.
type Origin struct {
	path string
	node *yaml.Node
}

func (o *Origin) setOrigin(origin Origin) {
	*o = origin
}

// LocateKey returns the location of keyPath, such as "history.source" or "colours[1]". For an
// absent key, it returns the location of the nearest ancestor.
func (o *Origin) LocateKey(keyPath string) validation.Location {
	node := o.node
	isSeparator := func(character rune) bool { return strings.ContainsRune(".[]", character) }
	for key := range strings.FieldsFuncSeq(keyPath, isSeparator) {
		child := findChild(node, key)
		if child == nil {
			break
		}
		node = child
	}
	return validation.Location{Path: o.path, Line: node.Line}
}

func findChild(node *yaml.Node, key string) *yaml.Node {
	for index, child := range node.Content {
		if node.Kind == yaml.SequenceNode && strconv.Itoa(index) == key {
			return child
		}
		// The content of a mapping alternates between keys and values.
		if node.Kind == yaml.MappingNode && index%2 == 0 && child.Value == key {
			return node.Content[index+1]
		}
	}
	return nil
}
