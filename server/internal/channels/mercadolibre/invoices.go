package mercadolibre

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	api "hornero/api/channelsapi"
	"hornero/internal/channels"
)

const (
	serviceName   = "Mercado Libre"
	orderPageSize = 50
	// billingPeriodCount covers the open period and two closed ones, whose PDFs appear days after closing.
	billingPeriodCount = 3
)

type order struct {
	ID int64
	// PackID is zero for an order outside a pack.
	PackID int64 `json:"pack_id"`
	// DateCreated is text, because its offset is not always in RFC 3339 format.
	DateCreated string `json:"date_created"`
	Seller      struct{ Nickname string }
}

// ListPurchaseInvoices returns the invoices that sellers have uploaded for the purchases made since a date.
// An upload does not mark its order as changed, so every pack is asked each time. With an error, it returns the
// invoices found before it.
func (c Client) ListPurchaseInvoices(ctx context.Context, buyerID string, since time.Time) ([]channels.Message, error) {
	sellerNames, err := c.listPacks(ctx, buyerID, since)
	if err != nil {
		return nil, err
	}
	var messages []channels.Message
	for packID, sellerName := range sellerNames {
		invoices, err := c.listPackInvoices(ctx, packID, cmp.Or(sellerName, serviceName))
		if err != nil {
			return messages, err
		}
		messages = append(messages, invoices...)
	}
	return messages, nil
}

// listPacks maps each pack's id to its seller's name, which is empty when the pack has several sellers.
func (c Client) listPacks(ctx context.Context, buyerID string, since time.Time) (map[int64]string, error) {
	sellerNames := map[int64]string{}
	for offset := 0; ; offset += orderPageSize {
		var page struct {
			Paging  struct{ Total int }
			Results []order
		}
		path := fmt.Sprintf("/orders/search?buyer=%s&sort=date_desc&limit=%d&offset=%d", buyerID, orderPageSize, offset)
		if _, err := c.getJSON(ctx, path, &page); err != nil {
			return nil, err
		}

		for _, purchase := range page.Results {
			if purchase.DateCreated < since.Format(time.DateOnly) {
				return sellerNames, nil
			}
			packID, sellerName := cmp.Or(purchase.PackID, purchase.ID), purchase.Seller.Nickname
			if previousName, isKnown := sellerNames[packID]; isKnown && previousName != sellerName {
				sellerName = ""
			}
			sellerNames[packID] = sellerName
		}
		if offset+orderPageSize >= page.Paging.Total {
			return sellerNames, nil
		}
	}
}

func (c Client) listPackInvoices(ctx context.Context, packID int64, sellerName string) ([]channels.Message, error) {
	var pack struct {
		FiscalDocuments []struct {
			ID       string
			Filename string
			FileType string `json:"file_type"`
		} `json:"fiscal_documents"`
	}
	path := fmt.Sprintf("/packs/%d/fiscal_documents", packID)
	status, err := c.getJSON(ctx, path, &pack)
	isPackHidden := status == http.StatusForbidden && channels.GetFailure(err) == api.ChannelFailureRequestRejected
	if err != nil && status != http.StatusNotFound && !isPackHidden {
		return nil, err
	}

	var messages []channels.Message
	for _, document := range pack.FiscalDocuments {
		if !strings.Contains(document.FileType, "xml") {
			messages = append(messages, buildMessage(sellerName, path+"/"+url.PathEscape(document.ID), document.Filename))
		}
	}
	return messages, nil
}

// FeeInvoices are Mercado Libre's own invoices and credit notes.
type FeeInvoices struct {
	Messages []channels.Message
	// IsPartial means that the service had incomplete data, and must be asked again soon.
	IsPartial bool
}

// ListFeeInvoices returns those of the latest billing periods. With an error, it returns those found before it.
func (c Client) ListFeeInvoices(ctx context.Context) (FeeInvoices, error) {
	var invoices FeeInvoices
	for _, documentType := range []string{"BILL", "CREDIT_NOTE"} {
		var periods struct{ Results []struct{ Key string } }
		filter := "?group=ML&document_type=" + documentType
		path := fmt.Sprintf("/billing/integration/monthly/periods%s&limit=%d", filter, billingPeriodCount)
		status, err := c.getJSON(ctx, path, &periods)
		if err != nil {
			return invoices, err
		}
		invoices.IsPartial = invoices.IsPartial || status == http.StatusPartialContent

		for _, period := range periods.Results {
			if err := c.appendPeriodInvoices(ctx, &invoices, period.Key, filter); err != nil {
				return invoices, err
			}
		}
	}
	return invoices, nil
}

func (c Client) appendPeriodInvoices(ctx context.Context, invoices *FeeInvoices, periodKey, filter string) error {
	var documents struct {
		Results []struct {
			Files []struct {
				// FileID is a JSON string or number.
				FileID          json.RawMessage `json:"file_id"`
				ReferenceNumber string          `json:"reference_number"`
			}
		}
	}
	path := "/billing/integration/periods/key/" + url.PathEscape(periodKey) + "/documents" + filter + "&limit=1000"
	status, err := c.getJSON(ctx, path, &documents)
	if err != nil {
		return err
	}
	invoices.IsPartial = invoices.IsPartial || status == http.StatusPartialContent

	for _, document := range documents.Results {
		for _, file := range document.Files {
			if fileID := strings.Trim(string(file.FileID), `"`); fileID != "null" && !strings.HasSuffix(fileID, "_xml") {
				filePath := "/billing/integration/legal_document/" + url.PathEscape(fileID)
				invoices.Messages = append(invoices.Messages, buildMessage(serviceName, filePath, file.ReferenceNumber+".pdf"))
			}
		}
	}
	return nil
}

func buildMessage(senderName, filePath, fileName string) channels.Message {
	return channels.Message{ID: filePath, SenderName: senderName, File: &channels.RemoteFile{ID: filePath, Name: fileName}}
}
