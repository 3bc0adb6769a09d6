package httpapi

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"slices"

	"porchlight/server/api"
)

const addPointsOperationID = "addSosPoints"

// removeInvalidPoints replaces the body of a point upload that failed validation with one that has
// only the points which match their schema. It reports whether it removed any.
func removeInvalidPoints(request *http.Request, operation operation) bool {
	var upload struct {
		SentAt json.RawMessage   `json:"sentAt"`
		Points []json.RawMessage `json:"points"`
	}
	content, err := io.ReadAll(request.Body)
	if err != nil || json.Unmarshal(content, &upload) != nil {
		return false
	}

	pointSchema := operation.route.Spec.Components.Schemas["SosPointRequest"].Value
	pointCount := len(upload.Points)
	upload.Points = slices.DeleteFunc(upload.Points, func(encodedPoint json.RawMessage) bool {
		var point any
		return json.Unmarshal(encodedPoint, &point) != nil || pointSchema.VisitJSON(point, schemaOptions...) != nil ||
			json.Unmarshal(encodedPoint, new(api.SOSPointRequest)) != nil
	})
	if content, err = json.Marshal(upload); err != nil || len(upload.Points) == pointCount {
		return false
	}
	request.Body, request.ContentLength, request.GetBody = io.NopCloser(bytes.NewReader(content)), int64(len(content)), nil
	return true
}
