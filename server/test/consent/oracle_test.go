package consent_test

import (
	"encoding/json"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"porchlight/server/api"
	"porchlight/server/test"
)

// share is one position, and the groups to which its owner still consents to show it.
type share struct {
	lat      float64
	lng      float64
	source   api.LocationSource
	ownerID  uuid.UUID
	groupIDs map[uuid.UUID]bool
}

type membershipKey struct {
	groupID uuid.UUID
	userID  uuid.UUID
}

// oracle tracks consent from what the users did, never from what the server answered.
type oracle struct {
	isMember           map[membershipKey]bool
	sharesByCoordinate map[float64]*share
	// sightingCounts counts, by source, the coordinates that reached someone other than their owner.
	sightingCounts map[api.LocationSource]int
}

// addShare returns a position that no other share has, for those of groupIDs that ownerID is in.
func (o *oracle) addShare(ownerID uuid.UUID, source api.LocationSource, groupIDs ...uuid.UUID) *share {
	// The fraction keeps a coordinate distinct from every count and sequence number.
	lat := 10.0001 + float64(len(o.sharesByCoordinate))/1000
	added := &share{lat: lat, lng: -lat, source: source, ownerID: ownerID, groupIDs: make(map[uuid.UUID]bool)}
	for _, groupID := range groupIDs {
		if o.isMember[membershipKey{groupID, ownerID}] {
			added.groupIDs[groupID] = true
		}
	}
	o.sharesByCoordinate[added.lat], o.sharesByCoordinate[added.lng] = added, added
	return added
}

// withdrawConsent takes groupIDs out of everything that ownerID has shared so far.
func (o *oracle) withdrawConsent(ownerID uuid.UUID, groupIDs ...uuid.UUID) {
	for _, existing := range o.sharesByCoordinate {
		if existing.ownerID == ownerID {
			maps.DeleteFunc(existing.groupIDs, func(groupID uuid.UUID, _ bool) bool { return slices.Contains(groupIDs, groupID) })
		}
	}
}

// requireConsent fails if body holds, under any key, a coordinate that viewer may not see.
func (o *oracle) requireConsent(t *rapid.T, viewer *test.User, origin string, body []byte) {
	if len(body) == 0 {
		return
	}
	var document any
	require.NoError(t, json.Unmarshal(body, &document))
	visitNumbers(document, uuid.Nil, func(number float64, recordGroupID uuid.UUID) {
		found, isCoordinate := o.sharesByCoordinate[number]
		if !isCoordinate {
			return
		}
		if !o.isVisible(found, viewer.ID, recordGroupID) {
			t.Fatalf("%s received an unshared %s coordinate from %s", viewer.Name, found.source, origin)
		}
		if found.ownerID != viewer.ID {
			o.sightingCounts[found.source]++
		}
	})
}

// isVisible reports whether viewerID may see position in a record of recordGroupID. That is
// uuid.Nil for an SOS trail, which belongs to no single group.
func (o *oracle) isVisible(position *share, viewerID, recordGroupID uuid.UUID) bool {
	if recordGroupID != uuid.Nil {
		return position.groupIDs[recordGroupID] && o.isMember[membershipKey{recordGroupID, viewerID}]
	}
	for groupID := range position.groupIDs {
		if o.isMember[membershipKey{groupID, viewerID}] {
			return true
		}
	}
	return position.ownerID == viewerID
}

// visitNumbers calls visit with each number in value, and the groupId of the nearest object around it.
func visitNumbers(value any, groupID uuid.UUID, visit func(number float64, groupID uuid.UUID)) {
	switch typedValue := value.(type) {
	case float64:
		visit(typedValue, groupID)
	case []any:
		for _, element := range typedValue {
			visitNumbers(element, groupID, visit)
		}
	case map[string]any:
		if groupIDText, hasGroupID := typedValue["groupId"].(string); hasGroupID {
			groupID = uuid.MustParse(groupIDText)
		}
		for _, key := range slices.Sorted(maps.Keys(typedValue)) {
			visitNumbers(typedValue[key], groupID, visit)
		}
	}
}
