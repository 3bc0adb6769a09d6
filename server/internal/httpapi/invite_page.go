package httpapi

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"regexp"
	"strings"

	"porchlight/server/internal/text"
)

//go:embed invite_page.html
var invitePageSource string

var (
	invitePageTemplate = template.Must(template.New("invitePage").Parse(invitePageSource))
	displayableCode    = regexp.MustCompile(`^[0-9A-Z]{6}$`)
)

// GetInvitePage handles GET /join/{inviteCode}. The page is the same for every well-formed code,
// so it reveals neither a group nor whether the code exists.
func (s *Server) GetInvitePage(_ context.Context, request GetInvitePageRequestObject) (GetInvitePageResponseObject, error) {
	// Messengers can include a sentence's punctuation in the link.
	inviteCode := displayableCode.FindString(strings.TrimRight(text.NormalizeCode(request.InviteCode), ".,!?)"))
	var page bytes.Buffer
	if err := invitePageTemplate.Execute(&page, inviteCode); err != nil {
		return nil, fmt.Errorf("render invite page: %w", err)
	}
	return GetInvitePage200TextHTMLResponse{Body: &page, ContentLength: int64(page.Len())}, nil
}
