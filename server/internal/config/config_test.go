package config_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/internal/config"
)

func newEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://porchlight@db.example/porchlight",
		"REDIS_URL":    "redis://redis.example:6379",
		"JWT_SECRET":   strings.Repeat("s", 32),
		"SMTP_HOST":    "smtp.example",
		"MAIL_FROM":    "Porchlight <hello@example.com>",
	}
}

func TestParseHasSafeDefaults(t *testing.T) {
	settings, err := config.Parse(newEnvironment())

	require.NoError(t, err)
	require.Equal(t, config.SMTPTLSStartTLS, settings.SMTPTLS)
	require.Equal(t, 5*time.Minute, settings.LocationCheckTimeout)
	require.Empty(t, settings.TrustedProxies)
	require.Empty(t, settings.AllowedOrigins)
	require.Empty(t, settings.MetricsAddress)
}

func TestParseNamesEveryMissingSettingAtOnce(t *testing.T) {
	_, err := config.Parse(map[string]string{})

	require.EqualError(t, err, `DATABASE_URL is required
JWT_SECRET is required
MAIL_FROM is required
REDIS_URL is required
SMTP_HOST is required`)
}

func TestParseNamesABadSettingWithoutItsValue(t *testing.T) {
	badValuesBySetting := map[string]string{
		"DATABASE_URL":                  "postgres://user:hunter2@host:port",
		"DATABASE_POOL_SIZE":            "many",
		"REDIS_URL":                     "redis.example",
		"JWT_SECRET":                    "short-secret",
		"LISTEN_ADDRESS":                "8080",
		"METRICS_ADDRESS":               "9090",
		"LOG_LEVEL":                     "verbose",
		"SMTP_PORT":                     "70000",
		"SMTP_TLS":                      "ssl",
		"SMTP_PASSWORD":                 "without-username",
		"MAIL_FROM":                     "nobody",
		"PUSH_RELAY_URL":                "relay.example:8088",
		"MAP_ARCHIVE_PATH":              "missing.pmtiles",
		"TRUSTED_PROXIES":               "10.0.0.0/8,proxy.example",
		"ALLOWED_ORIGINS":               "https://app.example/path",
		"AUTH_REQUESTS_PER_IP_PER_HOUR": "-7",
		"LOCATION_CHECK_TIMEOUT":        "300",
	}
	for setting, value := range badValuesBySetting {
		t.Run(setting, func(t *testing.T) {
			environment := newEnvironment()
			environment[setting] = value

			_, err := config.Parse(environment)

			require.Error(t, err)
			require.Regexp(t, "^"+setting+" [^\n]+$", err.Error())
			require.NotContains(t, err.Error(), value)
		})
	}
}

func TestParseAcceptsSpacesInLists(t *testing.T) {
	environment := newEnvironment()
	environment["TRUSTED_PROXIES"] = "10.0.0.0/8, ::1, "

	settings, err := config.Parse(environment)

	require.NoError(t, err)
	require.Equal(t, []string{"10.0.0.0/8", "::1"}, settings.TrustedProxies)
}
