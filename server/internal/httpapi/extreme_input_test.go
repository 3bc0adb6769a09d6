package httpapi_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"porchlight/server/api"
	"porchlight/server/test"
)

// These are JSON text, so that they can hold what encoding/json would replace or refuse.
var (
	extremeTexts = []string{
		`""`, `"a\u0000b"`, "\"a\xff\xfeb\"", `"\ud800"`, `"\u202e\u200b"`, `"'; --"`, `"@name ? $1 %s {x}"`,
		`"` + strings.Repeat(`\ufdfa`, 100) + `"`, `"a` + strings.Repeat(`\u0301`, 99) + `"`,
	}
	extremeTimes = []string{
		`"0000-01-01T00:00:00+23:59"`, `"0001-01-01T00:00:00Z"`, `"1970-01-01T00:00:00Z"`,
		`"9999-12-31T23:59:59.999999999-23:59"`, `"2016-12-31T23:59:60Z"`,
	}
	extremeNumbers = []string{"-0", "-1", "5e-324", "1e-999", "1.7e308", "1e999", "-1e999", "9223372036854775808", "1e3"}
	extremeIDs     = []string{
		`"` + uuid.Nil.String() + `"`, `"` + uuid.Max.String() + `"`,
		`"urn:uuid:` + uuid.NewString() + `"`, `"{` + uuid.NewString() + `}"`,
	}
)

type fields = map[string]any

// forEachVariant calls send with copies of validFields that each hold one extreme value.
func forEachVariant(validFields fields, send func(variant fields)) {
	for name, validValue := range validFields {
		var extremeValues []string
		switch validValue.(type) {
		case string:
			extremeValues = extremeTexts
		case time.Time:
			extremeValues = extremeTimes
		case float64:
			extremeValues = extremeNumbers
		case uuid.UUID:
			extremeValues = extremeIDs
		}
		for _, value := range extremeValues {
			variant := maps.Clone(validFields)
			if _, hasID := variant["id"]; hasID {
				variant["id"] = uuid.New()
			}
			variant[name] = json.RawMessage(value)
			send(variant)
		}
	}
}

func assertNoServerError(t *testing.T, response *test.Response, variant fields) {
	t.Helper()
	assert.Less(t, response.Status, http.StatusInternalServerError, "request %s", variant)
}

func TestExtremeSignInInputGetsNoServerError(t *testing.T) {
	server := test.NewServer(t)
	client := server.NewClient("")

	forEachVariant(fields{"email": "ana@example.com", "verificationCode": "", "deviceName": "Phone"}, func(variant fields) {
		server.Clock.Advance(time.Hour)
		assertNoServerError(t, client.Post("/auth/request-code", variant), variant)
		if variant["verificationCode"] == "" {
			variant["verificationCode"] = server.Mail.GetLastCode("ana@example.com")
		}
		assertNoServerError(t, client.Post("/auth/verify", variant), variant)
	})
}

func TestExtremeInputInAGroupGetsNoServerError(t *testing.T) {
	f := test.NewGroupFixture(t)
	groupID, now := f.Group.ID, f.Now()
	fieldsByRoute := map[string]fields{
		"PATCH /me":                           {"displayName": "Ana"},
		"PUT /me/push-registration":           {"platform": "ios", "token": "token", "timeoutShareCapability": "none"},
		"POST /groups":                        {"id": uuid.New(), "name": "Family"},
		"PATCH " + test.GetGroupPath(groupID): {"name": "Family"},
		"POST /groups/join":                   {"inviteCode": "K7M2QX"},
		"POST /nudges":                        {"id": uuid.New(), "groupId": groupID, "toId": f.Ben.ID},
		"POST /location-checks":               {"id": uuid.New(), "groupId": groupID, "targetId": f.Ben.ID},
		"POST /checkins": {
			"id": uuid.New(), "groupIds": []uuid.UUID{groupID}, "lat": 1.0, "lng": 1.0, "accuracyM": 1.0,
			"placeLabel": "Home", "capturedAt": now.Add(time.Hour), "sentAt": now, "lastServerTime": now,
		},
	}

	for route, validFields := range fieldsByRoute {
		method, path, _ := strings.Cut(route, " ")
		forEachVariant(validFields, func(variant fields) {
			f.Clock.Advance(time.Hour)
			assertNoServerError(t, f.Ana.Send(method, path, variant), variant)
		})
	}

	f.RunJobs()
	for _, path := range []string{"/groups", "/activity", "/me/location-shares", "/me/export", test.GetHistoryPath(groupID, f.Ana.ID)} {
		f.Ana.Get(path).RequireStatus(http.StatusOK)
	}
}

func TestExtremeSOSStartGetsNoServerError(t *testing.T) {
	f := test.NewGroupFixture(t)
	now := f.Now()

	forEachVariant(fields{"id": uuid.New(), "capturedAt": now.Add(time.Hour), "sentAt": now, "lastServerTime": now}, func(variant fields) {
		response := f.Ana.Post("/sos", variant)
		assertNoServerError(t, response, variant)
		if response.Status == http.StatusCreated {
			f.Ana.CancelSOS(test.Decode[api.SOSAlert](response, http.StatusCreated).ID)
		}
	})
}

func TestExtremeSOSPointGetsNoServerError(t *testing.T) {
	f := test.NewGroupFixture(t)
	sosID, now := f.Ana.StartSOS(), f.Now()
	validPoint := fields{"sequenceNumber": 0.0, "lat": 1.0, "lng": 1.0, "accuracyM": 1.0, "batteryPercent": 1.0, "at": now.Add(time.Hour), "lastServerTime": now}

	pointCount := 0
	forEachVariant(validPoint, func(variant fields) {
		pointCount++
		if _, isValid := variant["sequenceNumber"].(float64); isValid {
			variant["sequenceNumber"] = pointCount
		}
		assertNoServerError(t, f.Ana.Post(test.GetSOSPath(sosID)+"/points", fields{"sentAt": now, "points": []fields{variant}}), variant)
	})

	f.Ben.Get(test.GetSOSPath(sosID)).RequireStatus(http.StatusOK)
}

func TestUndecodableTextInAURLGetsNoServerError(t *testing.T) {
	ana := test.NewServer(t).SignIn("Ana")

	for _, prefix := range []string{"/join/", "/groups/", "/tiles/0/0/", "/activity?cursor="} {
		for _, value := range []string{"%00", "%ff%fe", "99999999999999999999", "-9223372036854775808_" + uuid.NewString()} {
			assertNoServerError(t, ana.Get(prefix+value), fields{prefix: value})
		}
	}
}
