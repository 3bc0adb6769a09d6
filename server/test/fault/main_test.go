//go:build fault

package fault_test

import (
	"context"
	"fmt"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
)

// serverBinaryPath is cmd/porchlight, built once for all tests.
var serverBinaryPath string

func TestMain(m *testing.M) {
	exitCode, err := buildServerAndRunTests(m)
	if err != nil {
		log.Fatal(err)
	}
	os.Exit(exitCode)
}

func buildServerAndRunTests(m *testing.M) (exitCode int, err error) {
	outputDirectory, err := os.MkdirTemp("", "porchlight-fault-")
	if err != nil {
		return 0, fmt.Errorf("create output directory: %w", err)
	}
	defer os.RemoveAll(outputDirectory)

	serverBinaryPath = filepath.Join(outputDirectory, "porchlight")
	build := exec.CommandContext(context.Background(), "go", "build", "-o", serverBinaryPath, "porchlight/server/cmd/porchlight")
	if output, err := build.CombinedOutput(); err != nil {
		return 0, fmt.Errorf("build cmd/porchlight: %w\n%s", err, output)
	}
	return m.Run(), nil
}
