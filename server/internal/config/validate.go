package config

import (
	"errors"
	"fmt"
	"maps"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"
)

const (
	minJWTSecretBytes   = 32
	minDatabasePoolSize = 2
)

// problemsBySetting keeps the first problem found with each setting.
type problemsBySetting map[string]string

func (p problemsBySetting) add(setting, problem string) {
	if _, exists := p[setting]; !exists {
		p[setting] = problem
	}
}

func (p problemsBySetting) require(isValid bool, setting, problem string) {
	if !isValid {
		p.add(setting, problem)
	}
}

func (p problemsBySetting) toError() error {
	var errs []error
	for _, setting := range slices.Sorted(maps.Keys(p)) {
		errs = append(errs, fmt.Errorf("%s %s", setting, p[setting]))
	}
	return errors.Join(errs...)
}

func (c Config) validate(problems problemsBySetting) {
	_, err := pgx.ParseConfig(c.DatabaseURL)
	problems.require(err == nil, "DATABASE_URL", "must be a PostgreSQL URL, such as postgres://user@host/porchlight")
	problems.require(c.DatabasePoolSize >= minDatabasePoolSize, "DATABASE_POOL_SIZE", fmt.Sprintf("must be at least %d", minDatabasePoolSize))
	_, err = redis.ParseURL(c.RedisURL)
	problems.require(err == nil, "REDIS_URL", "must be a Redis URL, such as redis://host:6379")
	problems.require(len(c.JWTSecret) >= minJWTSecretBytes, "JWT_SECRET", fmt.Sprintf("must have at least %d bytes", minJWTSecretBytes))

	problems.require(isHostPort(c.ListenAddress), "LISTEN_ADDRESS", "must be host:port or :port")
	problems.require(c.MetricsAddress == "" || isHostPort(c.MetricsAddress), "METRICS_ADDRESS", "must be host:port or :port")
	for _, proxy := range c.TrustedProxies {
		problems.require(isAddressOrPrefix(proxy), "TRUSTED_PROXIES", "must list IP addresses or CIDR ranges")
	}
	for _, origin := range c.AllowedOrigins {
		problems.require(isOrigin(origin), "ALLOWED_ORIGINS", "must list origins without a path, such as https://example.com")
	}

	isKnownTLSMode := slices.Contains([]string{SMTPTLSStartTLS, SMTPTLSImplicit, SMTPTLSNone}, c.SMTPTLS)
	problems.require(isKnownTLSMode, "SMTP_TLS", "must be starttls, implicit or none")
	problems.require((c.SMTPUsername == "") == (c.SMTPPassword == ""), "SMTP_PASSWORD", "and SMTP_USERNAME must be set together")
	_, err = mail.ParseAddress(c.MailFrom)
	problems.require(err == nil, "MAIL_FROM", "must be an address, such as Porchlight <hello@example.com>")

	problems.require(c.PushRelayURL == "" || isHTTPURL(c.PushRelayURL), "PUSH_RELAY_URL", "must be an http or https URL")
	problems.require(c.MapArchivePath == "" || isFile(c.MapArchivePath), "MAP_ARCHIVE_PATH", "must be the path of an existing file")
	problems.require(c.AuthRequestsPerIPPerHour > 0, "AUTH_REQUESTS_PER_IP_PER_HOUR", "must be at least 1")
	problems.require(c.LocationCheckTimeout >= time.Second, "LOCATION_CHECK_TIMEOUT", "must be at least 1s")
}

func trimEntries(entries []string) []string {
	var trimmedEntries []string
	for _, entry := range entries {
		if trimmed := strings.TrimSpace(entry); trimmed != "" {
			trimmedEntries = append(trimmedEntries, trimmed)
		}
	}
	return trimmedEntries
}

func isHostPort(address string) bool {
	_, _, err := net.SplitHostPort(address)
	return err == nil
}

func isAddressOrPrefix(value string) bool {
	_, addressErr := netip.ParseAddr(value)
	_, prefixErr := netip.ParsePrefix(value)
	return addressErr == nil || prefixErr == nil
}

func isHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
}

func isOrigin(value string) bool {
	return isHTTPURL(value) && strings.Count(value, "/") == len("//")
}

func isFile(path string) bool {
	info, err := os.Stat(path)
	return err == nil && info.Mode().IsRegular()
}
