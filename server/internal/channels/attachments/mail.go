package attachments

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"fmt"
	"image"
	_ "image/jpeg"
	_ "image/png"
	"regexp"
	"strings"

	"github.com/jhillyerd/enmime/v2"
	"github.com/jhillyerd/enmime/v2/mediatype"
	_ "golang.org/x/image/webp"

	api "hornero/api/documentsapi"
)

const (
	maxPartCount = 500
	// An image with a shorter side than these, in pixels, is a logo or a banner: no invoice is legible in it.
	minEmbeddedImageSide = 600
	minAttachedImageSide = 300
)

var (
	linkPattern = regexp.MustCompile(`(?i)https?://\S`)
	mailParser  = enmime.NewParser(
		enmime.SkipMalformedParts(true),
		enmime.MultipartWOBoundaryAsSinglePart(true),
		enmime.MaxMIMEParts(maxPartCount),
		enmime.SetCustomParseMediaType(parseMediaType),
	)
)

// Mail is the useful content of a mail message.
type Mail struct {
	// ID is the same in each copy of a message, whatever headers the relays have added.
	ID            string
	SenderName    string
	SenderAddress string
	// Files is never empty: a message with nothing usable has one failed file, named after its subject.
	Files []File
}

// FindInMail reads a message in RFC 5322 format.
func FindInMail(raw []byte) Mail {
	root, err := mailParser.ReadParts(bytes.NewReader(raw))
	if err != nil {
		return DescribeUnusableMail(raw, api.DocumentFailureFileCorrupt)
	}

	var c collector
	c.addPart(root, 0)
	switch {
	case len(c.files) > 0:
	case c.unsupportedName != "":
		c.addFailure(c.unsupportedName, api.DocumentFailureFileTypeUnsupported)
	case c.hasLink:
		c.addFailure("", api.DocumentFailureLinkOnly)
	default:
		c.addFailure("", api.DocumentFailureNoAttachment)
	}
	return buildMail(raw, c.files)
}

// DescribeUnusableMail returns the Mail of a message of which only the header is read.
func DescribeUnusableMail(raw []byte, failure api.DocumentFailure) Mail {
	return buildMail(raw, []File{{Failure: failure}})
}

// ContainsLink reports whether text has a web address.
func ContainsLink(text string) bool {
	return linkPattern.MatchString(text)
}

func buildMail(raw []byte, files []File) Mail {
	rawHeader, body, hasBody := bytes.Cut(raw, []byte("\r\n\r\n"))
	header, err := enmime.DecodeHeaders(rawHeader, "Message-Id")
	if err != nil || !hasBody {
		body = raw
	}
	// Message-Id alone would not do, because some senders repeat it.
	identity := fmt.Appendf(
		nil,
		"%q %q %q %x",
		header.Get("Message-Id"),
		header.Get("Date"),
		header.Get("Subject"),
		sha256.Sum256(body),
	)

	mail := Mail{ID: fmt.Sprintf("%x", sha256.Sum256(identity)), SenderAddress: header.Get("From"), Files: files}
	if senders, err := enmime.ParseAddressList(header.Get("From")); err == nil && len(senders) > 0 {
		mail.SenderName, mail.SenderAddress = senders[0].Name, strings.ToLower(senders[0].Address)
	}
	for index := range files {
		files[index].Name = cmp.Or(files[index].Name, header.Get("Subject"))
	}
	return mail
}

// parseMediaType presents text parts as binary, because enmime's charset conversion corrupts a PDF typed as text.
func parseMediaType(header string) (mediaType string, params map[string]string, invalidParams []string, err error) {
	mediaType, params, invalidParams, err = mediatype.Parse(header)
	if err != nil || strings.HasPrefix(mediaType, "text/") {
		mediaType = "application/octet-stream"
	}
	delete(params, "charset")
	return mediaType, params, invalidParams, nil
}

func (c *collector) addForwardedMessage(name string, raw []byte, depth int) {
	if depth > maxDepth {
		c.addFailure(name, api.DocumentFailureArchiveTooLarge)
		return
	}
	root, err := mailParser.ReadParts(bytes.NewReader(raw))
	if err != nil {
		c.addFailure(name, api.DocumentFailureFileCorrupt)
		return
	}
	c.addPart(root, depth)
}

func (c *collector) addPart(part *enmime.Part, depth int) {
	switch {
	case part.FirstChild != nil:
		for child := part.FirstChild; child != nil; child = child.NextSibling {
			c.addPart(child, depth)
		}
	case part.ContentType == "message/rfc822":
		c.addForwardedMessage(part.FileName, part.Content, depth+1)
	case part.FileName == "" && strings.HasPrefix(detectType(part.Content), "text/"):
		c.hasLink = c.hasLink || linkPattern.Match(part.Content)
	case !isLogo(part):
		c.addContent(part.FileName, part.Content, depth)
	}
}

func isLogo(part *enmime.Part) bool {
	if detectType(part.Content) == "image/gif" {
		return true
	}
	minSide := minAttachedImageSide
	if part.ContentID != "" && part.Disposition != "attachment" {
		minSide = minEmbeddedImageSide
	}
	config, _, err := image.DecodeConfig(bytes.NewReader(part.Content))
	return err == nil && min(config.Width, config.Height) < minSide
}
