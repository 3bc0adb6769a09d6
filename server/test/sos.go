package test

import (
	"net/http"

	"github.com/google/uuid"

	"porchlight/server/api"
)

// StartSOS starts an alert and returns its id.
func (u *User) StartSOS() uuid.UUID {
	u.Server.T.Helper()
	return Decode[api.SOSAlert](u.PostSOS(uuid.New()), http.StatusCreated).ID
}

// PostSOS sends the start of alert sosID, captured now.
func (u *User) PostSOS(sosID uuid.UUID) *Response {
	return u.Post("/sos", api.SOSRequest{ID: sosID, CapturedAt: u.Server.Now(), SentAt: u.Server.Now()})
}

// GetSOS reads alert sosID.
func (u *User) GetSOS(sosID uuid.UUID) api.SOSAlert {
	u.Server.T.Helper()
	return Decode[api.SOSAlert](u.Get(GetSOSPath(sosID)), http.StatusOK)
}

// NewSOSPoint returns a point captured now.
func (s *Server) NewSOSPoint(sequenceNumber int64, lat, lng float64) api.SOSPointRequest {
	return api.SOSPointRequest{SequenceNumber: sequenceNumber, Lat: lat, Lng: lng, At: s.Now()}
}

// PostSOSPoints uploads points, sent now.
func (u *User) PostSOSPoints(sosID uuid.UUID, points ...api.SOSPointRequest) *Response {
	return u.Post(GetSOSPath(sosID)+"/points", api.SOSPointsRequest{SentAt: u.Server.Now(), Points: points})
}

// AddSOSPoint stores one point, captured now.
func (u *User) AddSOSPoint(sosID uuid.UUID, sequenceNumber int64, lat, lng float64) {
	u.Server.T.Helper()
	u.PostSOSPoints(sosID, u.Server.NewSOSPoint(sequenceNumber, lat, lng)).RequireStatus(http.StatusNoContent)
}

// PostSOSReceipt sends a receipt for alert sosID.
func (u *User) PostSOSReceipt(sosID uuid.UUID, request api.SOSReceiptRequest) *Response {
	return u.Post(GetSOSPath(sosID)+"/receipts", request)
}

// RecordSOSReceipt reads alert sosID and marks it as seen.
func (u *User) RecordSOSReceipt(sosID uuid.UUID) {
	u.Server.T.Helper()
	u.PostSOSReceipt(sosID, api.SOSReceiptRequest{AlertedAt: u.GetSOS(sosID).AlertedAt}).RequireStatus(http.StatusNoContent)
}

// PostSOSCancel sends a cancel of alert sosID.
func (u *User) PostSOSCancel(sosID uuid.UUID, request api.SOSCancelRequest) *Response {
	return u.Post(GetSOSPath(sosID)+"/cancel", request)
}

// CancelSOS cancels alert sosID, for a user without a PIN.
func (u *User) CancelSOS(sosID uuid.UUID) {
	u.Server.T.Helper()
	u.PostSOSCancel(sosID, api.SOSCancelRequest{}).RequireStatus(http.StatusNoContent)
}

// GetSOSPath returns the route of alert sosID.
func GetSOSPath(sosID uuid.UUID) string {
	return "/sos/" + sosID.String()
}
