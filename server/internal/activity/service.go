// Package activity reads what happened in a user's groups, and the record of their location shares.
package activity

import "gorm.io/gorm"

// Service implements the two paged lists.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}
