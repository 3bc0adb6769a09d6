package capturetime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/capturetime"
)

func TestResolve(t *testing.T) {
	now := time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)
	wrongPhoneTime := now.AddDate(1, 0, 0)
	cases := map[string]struct {
		age            time.Duration
		lastServerTime *time.Time
		expected       time.Time
	}{
		"subtracts the age, whatever the phone's clock reads": {age: time.Minute, expected: now.Add(-time.Minute)},
		"uses lastServerTime for a negative age":              {age: -time.Hour, lastServerTime: new(now.Add(-time.Minute)), expected: now.Add(-time.Minute)},
		"uses now for a negative age without lastServerTime":  {age: -time.Hour, expected: now},
		"ignores a lastServerTime after now":                  {age: -time.Hour, lastServerTime: new(now.Add(time.Hour)), expected: now},
		"ignores a lastServerTime before 1970":                {age: -time.Hour, lastServerTime: &time.Time{}, expected: now},
	}
	for title, testCase := range cases {
		t.Run(title, func(t *testing.T) {
			actual := capturetime.Resolve(now, wrongPhoneTime.Add(-testCase.age), wrongPhoneTime, testCase.lastServerTime)

			require.Equal(t, testCase.expected, actual)
		})
	}
}
