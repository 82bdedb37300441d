package whatsapp

import (
	"cmp"

	api "hornero/api/channelsapi"
	"hornero/internal/channels"
)

const codeMediaTooLarge = 131052

type graphError struct {
	Code    int
	Title   string
	Message string
}

func convertResponse(response channels.Response) *channels.Error {
	var body struct{ Error *graphError }
	if response.DecodeJSON(&body) != nil || body.Error == nil {
		return channels.NewError(channels.ClassifyStatus(response.Status), "WhatsApp returned status %d", response.Status)
	}
	return body.Error.convertError()
}

func (e graphError) convertError() *channels.Error {
	return channels.NewError(classifyCode(e.Code), "WhatsApp error %d: %s", e.Code, cmp.Or(e.Message, e.Title))
}

// classifyCode ignores the HTTP status: throttling arrives as 400, and some permanent errors as 500.
func classifyCode(code int) api.ChannelFailure {
	switch code {
	case 1, 2, 131000, 131016, 131057, 133004:
		return api.ChannelFailureServiceUnreachable
	case 4, 80007, 130429, 131048, 131056:
		return api.ChannelFailureServiceRateLimited
	case 0, 190:
		return api.ChannelFailureCredentialsRejected
	case 3, 10, 368, 130497, 131005, 131031, 131042, 131045, 133010:
		return api.ChannelFailureServicePermissionDenied
	case 132000, 132001, 132012, 132015, 132016:
		return api.ChannelFailureTemplateRejected
	case 130472, 131021, 131026, 131030, 131049, 131050:
		return api.ChannelFailureRecipientRefused
	}
	if code >= 200 && code <= 299 {
		return api.ChannelFailureServicePermissionDenied
	}
	return api.ChannelFailureRequestRejected
}
