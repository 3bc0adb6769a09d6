// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"time"

	"github.com/caarlos0/env/v11"
)

// The values of SMTP_TLS.
const (
	SMTPTLSStartTLS = "starttls"
	SMTPTLSImplicit = "implicit"
	SMTPTLSNone     = "none"
)

// Config holds every setting. docs/deployment.md describes them.
type Config struct {
	DatabaseURL              string        `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize         int           `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	RedisURL                 string        `env:"REDIS_URL,notEmpty"`
	JobQueueName             string        `env:"JOB_QUEUE_NAME" envDefault:"porchlight"`
	JWTSecret                string        `env:"JWT_SECRET,notEmpty"`
	ListenAddress            string        `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress           string        `env:"METRICS_ADDRESS"`
	LogLevel                 slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	SMTPHost                 string        `env:"SMTP_HOST,notEmpty"`
	SMTPPort                 uint16        `env:"SMTP_PORT"`
	SMTPTLS                  string        `env:"SMTP_TLS" envDefault:"starttls"`
	SMTPUsername             string        `env:"SMTP_USERNAME"`
	SMTPPassword             string        `env:"SMTP_PASSWORD"`
	MailFrom                 string        `env:"MAIL_FROM,notEmpty"`
	PushRelayURL             string        `env:"PUSH_RELAY_URL"`
	PushIOSBundleID          string        `env:"PUSH_IOS_BUNDLE_ID" envDefault:"app.porchlight"`
	MapArchivePath           string        `env:"MAP_ARCHIVE_PATH"`
	TrustedProxies           []string      `env:"TRUSTED_PROXIES"`
	AllowedOrigins           []string      `env:"ALLOWED_ORIGINS"`
	AuthRequestsPerIPPerHour int           `env:"AUTH_REQUESTS_PER_IP_PER_HOUR" envDefault:"300"`
	LocationCheckTimeout     time.Duration `env:"LOCATION_CHECK_TIMEOUT" envDefault:"5m"`
}

// Parse reads environment. Its error has one line for each bad setting, and repeats no value.
func Parse(environment map[string]string) (Config, error) {
	var config Config
	problems := problemsBySetting{}
	if err := env.ParseWithOptions(&config, env.Options{Environment: environment}); err != nil {
		aggregate, isAggregate := errors.AsType[env.AggregateError](err)
		if !isAggregate {
			return Config{}, fmt.Errorf("parse settings: %w", err)
		}
		for _, parseErr := range aggregate.Errors {
			problems.add(describeParseError(parseErr))
		}
	}

	config.TrustedProxies = trimEntries(config.TrustedProxies)
	config.AllowedOrigins = trimEntries(config.AllowedOrigins)
	config.validate(problems)
	return config, problems.toError()
}

func describeParseError(err error) (setting, problem string) {
	if emptyErr, isEmpty := errors.AsType[env.EmptyVarError](err); isEmpty {
		return emptyErr.Key, "is required"
	}
	if parseErr, isMalformed := errors.AsType[env.ParseError](err); isMalformed {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseErr.Name)
		switch field.Type {
		case reflect.TypeFor[time.Duration]():
			return field.Tag.Get("env"), "must be a duration, such as 5m"
		case reflect.TypeFor[slog.Level]():
			return field.Tag.Get("env"), "must be debug, info, warn or error"
		default:
			return field.Tag.Get("env"), "must be an integer in range"
		}
	}
	return "environment", err.Error()
}

// IsPushEnabled reports whether the server has a push relay.
func (c Config) IsPushEnabled() bool {
	return c.PushRelayURL != ""
}
