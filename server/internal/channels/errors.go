package channels

import (
	"errors"
	"fmt"
	"strings"

	api "hornero/api/channelsapi"
)

var (
	// ErrTooLarge means that a download exceeds MaxFileSize.
	ErrTooLarge = errors.New("response exceeds the limit of 20 MB")
	// ErrNoLinkedChat means that the user has no chat to which a document can be sent.
	ErrNoLinkedChat = errors.New("user has no usable linked chat")
)

// Error is a failed call to a service. Detail holds no credential, so it may be logged and shown.
type Error struct {
	Code   api.ChannelFailure
	Detail string
}

// NewError returns an Error with a formatted detail.
func NewError(code api.ChannelFailure, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string { return string(e.Code) + ": " + e.Detail }

// RedactSecret removes secret from a detail that quotes the service.
func (e *Error) RedactSecret(secret string) *Error {
	return &Error{Code: e.Code, Detail: strings.ReplaceAll(e.Detail, secret, "[redacted]")}
}

// GetFailure returns the code of the Error in err's chain, or "" when there is none.
func GetFailure(err error) api.ChannelFailure {
	if serviceError, ok := errors.AsType[*Error](err); ok {
		return serviceError.Code
	}
	return ""
}

// IsRecipientRefusal reports whether a send failed permanently. Any other failed send may be retried.
func IsRecipientRefusal(err error) bool {
	return GetFailure(err) == api.ChannelFailureRecipientRefused
}
