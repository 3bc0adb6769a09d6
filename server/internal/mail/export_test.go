package mail

import "crypto/x509"

// TrustCertificate makes the sender accept a test server's certificate.
func (s *SMTPSender) TrustCertificate(certificate *x509.Certificate) {
	s.tlsConfig.RootCAs = x509.NewCertPool()
	s.tlsConfig.RootCAs.AddCert(certificate)
}
