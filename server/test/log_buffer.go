package test

import (
	"bytes"
	"slices"
	"strings"
	"sync"
)

// LogBuffer collects the server's log.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *LogBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

// GetProblems returns the lines above the info level.
func (b *LogBuffer) GetProblems() string {
	lines := slices.Collect(strings.Lines(b.String()))
	return strings.Join(slices.DeleteFunc(lines, func(line string) bool { return strings.Contains(line, `"level":"INFO"`) }), "")
}
