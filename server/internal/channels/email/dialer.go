package email

import (
	"context"
	"crypto/tls"
	"errors"
	"net"
	"net/netip"
	"slices"
	"syscall"
	"time"
)

const dialTimeout = 10 * time.Second

var errPrivateAddress = errors.New("host resolves to a private address, and IMAP_ALLOW_PRIVATE_HOSTS is not set")

// reservedPrefixes are not public, or embed an IPv4 address, although netip calls them global unicast.
var reservedPrefixes = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),
	netip.MustParsePrefix("100.64.0.0/10"),
	netip.MustParsePrefix("192.0.0.0/24"),
	netip.MustParsePrefix("198.18.0.0/15"),
	netip.MustParsePrefix("240.0.0.0/4"),
	netip.MustParsePrefix("::/96"),
	netip.MustParsePrefix("64:ff9b::/32"),
	netip.MustParsePrefix("2001::/32"),
	netip.MustParsePrefix("2002::/16"),
	netip.MustParsePrefix("fec0::/10"),
}

// Dialer opens an encrypted connection to an IMAP server.
type Dialer interface {
	DialContext(ctx context.Context, network, address string) (net.Conn, error)
}

// NewDialer returns a TLS dialer. Unless allowsPrivateHosts, it checks each resolved address just before
// connecting to it, so that a DNS answer cannot change between the check and the connection.
func NewDialer(allowsPrivateHosts bool) *tls.Dialer {
	dialer := &net.Dialer{Timeout: dialTimeout}
	if !allowsPrivateHosts {
		dialer.Control = func(_, address string, _ syscall.RawConn) error {
			if parsed, err := netip.ParseAddrPort(address); err != nil || !IsPublicAddress(parsed.Addr()) {
				return errPrivateAddress
			}
			return nil
		}
	}
	return &tls.Dialer{NetDialer: dialer}
}

// IsPublicAddress reports whether address is routed on the internet.
func IsPublicAddress(address netip.Addr) bool {
	address = address.Unmap().WithZone("")
	isReserved := slices.ContainsFunc(reservedPrefixes, func(prefix netip.Prefix) bool { return prefix.Contains(address) })
	return address.IsGlobalUnicast() && !address.IsPrivate() && !isReserved
}
