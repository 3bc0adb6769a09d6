package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"porchlight/server/internal/apierror"
	"porchlight/server/internal/model"
)

const (
	tokenIssuer   = "porchlight"
	tokenAudience = "porchlight-app"
)

// SignToken returns a JWT whose subject is the caller's user and whose id is the caller's session.
func SignToken(secret []byte, caller model.Caller, expiresAt time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{tokenAudience},
		Subject:   caller.UserID.String(),
		ID:        caller.SessionID.String(),
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(secret)
	if err != nil {
		return "", fmt.Errorf("sign token for session %s: %w", caller.SessionID, err)
	}
	return token, nil
}

// ParseToken returns the caller that token names, or unauthorized. It does not read the session,
// which may be revoked; Authenticate does.
func (s *Service) ParseToken(token string) (model.Caller, error) {
	caller, _, err := s.parseClaims(token)
	return caller, err
}

func (s *Service) parseClaims(token string) (caller model.Caller, expiresAt time.Time, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(tokenAudience),
		jwt.WithTimeFunc(s.db.NowFunc),
	)
	userID, userIDErr := uuid.Parse(claims.Subject)
	sessionID, sessionIDErr := uuid.Parse(claims.ID)
	if err != nil || userIDErr != nil || sessionIDErr != nil {
		return model.Caller{}, time.Time{}, apierror.NewUnauthorized()
	}
	return model.Caller{UserID: userID, SessionID: sessionID}, claims.ExpiresAt.Time, nil
}
