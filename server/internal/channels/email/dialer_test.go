package email_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hornero/internal/channels"
	"hornero/internal/channels/email"
	"hornero/internal/channels/sim/emailsim"
)

func TestIsPublicAddress(t *testing.T) {
	for _, address := range []string{
		"127.0.0.1", "10.0.0.1", "172.16.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1", "0.0.0.0", "224.0.0.1",
		"::1", "::", "fd00::1", "fe80::1%eth0", "::ffff:10.0.0.1", "64:ff9b::a00:1", "2002:a00:1::",
	} {
		assert.False(t, email.IsPublicAddress(netip.MustParseAddr(address)), address)
	}
	for _, address := range []string{"200.45.1.1", "2800:3f0::1", "2001:4860::1"} {
		assert.True(t, email.IsPublicAddress(netip.MustParseAddr(address)), address)
	}
}

func buildLogin(server *emailsim.Server) email.Login {
	return email.Login{
		Host:     "127.0.0.1",
		Port:     server.Address.Port,
		Username: "facturas@example.com",
		Password: emailsim.Password,
		Mailbox:  "INBOX",
	}
}

func TestOpenMailbox_RefusesALoopbackHostByDefault(t *testing.T) {
	_, err := email.OpenMailbox(t.Context(), email.NewDialer(false), buildLogin(emailsim.StartServer()))

	require.EqualValues(t, "host_forbidden", channels.GetFailure(err))
}

func TestOpenMailbox_ReachesAnAllowedLoopbackHostAndChecksItsCertificate(t *testing.T) {
	_, err := email.OpenMailbox(t.Context(), email.NewDialer(true), buildLogin(emailsim.StartServer()))

	require.ErrorContains(t, err, "failed to verify certificate")
}

func TestOpenMailbox_ReportsAMissingMailbox(t *testing.T) {
	server := emailsim.StartServer()
	login := buildLogin(server)
	login.Mailbox = "Facturas"

	_, err := email.OpenMailbox(t.Context(), server, login)

	require.EqualValues(t, "mailbox_missing", channels.GetFailure(err))
}
