// Package consent_test checks, over random sequences of actions, that coordinates reach only the
// groups that their owner chose.
package consent_test

import (
	"flag"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porchlight/server/api"
	"porchlight/server/test"
)

// TestMain fixes the seed, so that a run is repeatable. The -rapid.* flags override these values.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "12", "rapid.steps": "60", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	m.Run()
}

func TestCoordinatesReachOnlyTheGroupsThatTheirOwnerChose(t *testing.T) {
	t.Parallel()
	server := test.NewServer(t)
	sightingCounts := make(map[api.LocationSource]int)

	rapid.Check(t, func(t *rapid.T) {
		machine := newMachine(t, server, sightingCounts)
		t.Repeat(rapid.StateMachineActions(machine))
		for _, viewer := range machine.users {
			machine.readEverything(t, viewer)
		}
	})

	// A server that showed nothing to anybody would satisfy the property too.
	t.Logf("coordinates seen by other members: %v", sightingCounts)
	for _, source := range []api.LocationSource{api.LocationSourceCheckIn, api.LocationSourceLocationCheck, api.LocationSourceSOS} {
		require.Positive(t, sightingCounts[source], "no %s coordinate reached another member", source)
	}
}
