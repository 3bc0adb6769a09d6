package model

import (
	"time"

	"github.com/google/uuid"

	"porchlight/server/api"
)

// SOSAlert is a row of sos_alerts. The current members of GroupIDs are its receivers.
type SOSAlert struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	GroupIDs       UUIDArray `gorm:"column:group_ids"`
	TrailStarts    TrailStarts
	State          api.SOSState
	StartedAt      time.Time
	AlertedAt      time.Time
	CancelledAt    *time.Time
	CancelReason   *api.SOSCancelReason
	ReminderCount  int
	NextReminderAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (SOSAlert) TableName() string { return "sos_alerts" }

// IsPointVisible reports whether groupID, one of GroupIDs, may see point.
func (a SOSAlert) IsPointVisible(point SOSPoint, groupID uuid.UUID) bool {
	return point.SequenceNumber >= a.TrailStarts[groupID]
}

// CollectSOSIDs returns the id of each of alerts.
func CollectSOSIDs(alerts []SOSAlert) UUIDArray {
	sosIDs := make(UUIDArray, len(alerts))
	for index, alert := range alerts {
		sosIDs[index] = alert.ID
	}
	return sosIDs
}

// SOSPoint is a row of sos_points. The highest SequenceNumber is the newest point, whatever At is.
type SOSPoint struct {
	SOSID          uuid.UUID `gorm:"column:sos_id;primaryKey"`
	SequenceNumber int64     `gorm:"primaryKey;autoIncrement:false"`
	Lat            float64
	Lng            float64
	AccuracyM      *float64
	BatteryPercent *int
	At             time.Time
}

// TableName implements GORM's schema.Tabler.
func (SOSPoint) TableName() string { return "sos_points" }

// ToAPI returns the point as responses and events hold it.
func (p SOSPoint) ToAPI() api.SOSPoint {
	return api.SOSPoint{
		SequenceNumber: p.SequenceNumber, Lat: p.Lat, Lng: p.Lng, AccuracyM: p.AccuracyM,
		BatteryPercent: p.BatteryPercent, At: p.At,
	}
}

// ToLastLocation returns the point as the pin of userID in groupID.
func (p SOSPoint) ToLastLocation(groupID, userID uuid.UUID) api.LastLocation {
	return api.LastLocation{
		GroupID: groupID, UserID: userID, Lat: p.Lat, Lng: p.Lng, AccuracyM: p.AccuracyM, At: p.At,
		Source: api.LocationSourceSOS,
	}
}

// SOSReceipt is a row of sos_receipts.
type SOSReceipt struct {
	SOSID     uuid.UUID `gorm:"column:sos_id;primaryKey"`
	ViewerID  uuid.UUID `gorm:"primaryKey"`
	SeenAt    time.Time
	ReplyType *api.SOSReplyType
}

// TableName implements GORM's schema.Tabler.
func (SOSReceipt) TableName() string { return "sos_receipts" }

// SOSResume is a row of sos_resumes: the range of sequence numbers given to one hold.
type SOSResume struct {
	SOSID               uuid.UUID `gorm:"column:sos_id;primaryKey"`
	HoldID              uuid.UUID `gorm:"primaryKey"`
	FirstSequenceNumber int64
}

// TableName implements GORM's schema.Tabler.
func (SOSResume) TableName() string { return "sos_resumes" }
