// Package fault injects failures into a cluster of two cmd/porchlight processes. Each test starts
// its own PostgreSQL, Redis, SMTP server and push relay on loopback.
//
// The tests need pg_config and redis-server on PATH, and the build tag "fault":
//
//	go test -tags fault ./test/fault
package fault
