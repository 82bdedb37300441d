package mercadolibresim

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"slices"
	"strconv"
	"time"

	"hornero/internal/channels/sim/wire"
)

const maxPageSize = 51

var resourceHandlers = map[string]func(*User, http.ResponseWriter, *http.Request){
	"GET /users/me":                                        (*User).serveProfile,
	"GET /orders/search":                                   (*User).serveOrders,
	"GET /packs/{pack}/fiscal_documents":                   (*User).servePackDocuments,
	"GET /packs/{pack}/fiscal_documents/{id}":              (*User).serveContent,
	"GET /billing/integration/monthly/periods":             (*User).servePeriods,
	"GET /billing/integration/periods/key/{key}/documents": (*User).serveFeeDocuments,
	"GET /billing/integration/legal_document/{id}":         (*User).serveContent,
}

// DeliverMessage adds a purchase from inbound's sender, who has uploaded the file as its invoice.
func (u *User) DeliverMessage(inbound wire.Inbound) error {
	u.UploadInvoice(u.AddPurchase(inbound.SenderName), inbound.FileName, inbound.Data)
	return nil
}

// AddPurchase adds an order for each seller and returns the id under which invoices are uploaded.
// The order of a single seller has a null pack_id.
func (u *User) AddPurchase(sellerNames ...string) (packID int64) {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	packID = 2_000_000_000_000_000 + int64(len(u.orders))
	for index, sellerName := range sellerNames {
		order := wire.Object{
			"id":           packID + int64(index),
			"pack_id":      nil,
			"status":       "paid",
			"total_amount": 30.46000027656555,
			"seller": wire.Object{
				"id":       index + 1,
				"nickname": sellerName,
			},
			"date_created": time.Now().Format("2006-01-02T15:04:05.000-0700"),
		}
		if len(sellerNames) > 1 {
			order["pack_id"] = packID
		}
		u.orders = slices.Insert(u.orders, 0, order)
	}
	return packID
}

// UploadInvoice adds a PDF and its XML copy to a pack.
func (u *User) UploadInvoice(packID int64, fileName string, data []byte) {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	pack, id := strconv.FormatInt(packID, 10), rand.Text()
	u.contents[id] = data
	u.packDocuments[pack] = append(u.packDocuments[pack],
		wire.Object{"id": id, "file_type": "application/pdf", "filename": fileName},
		wire.Object{"id": rand.Text(), "file_type": "application/xml", "filename": "factura.xml"},
	)
}

// AddFeeInvoice adds one of Mercado Libre's own invoices, with an XML copy that only its content gives away.
func (u *User) AddFeeInvoice(referenceNumber string, data []byte) {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	for _, content := range [][]byte{data, []byte(`<?xml version="1.0"?><invoice/>`)} {
		id := rand.Text()
		u.contents[id] = content
		u.feeFiles = append(u.feeFiles, wire.Object{"file_id": id, "reference_number": referenceNumber})
	}
}

func (u *User) serveProfile(writer http.ResponseWriter, _ *http.Request) {
	wire.WriteJSON(writer, http.StatusOK, wire.Object{"id": json.Number(u.id), "nickname": NicknamePrefix + u.id})
}

func (u *User) serveOrders(writer http.ResponseWriter, request *http.Request) {
	offset, _ := strconv.Atoi(request.FormValue("offset"))
	limit, _ := strconv.Atoi(request.FormValue("limit"))
	if request.FormValue("buyer") != u.id || request.FormValue("sort") != "date_desc" || limit > maxPageSize {
		writeError(writer, http.StatusBadRequest, "bad_request")
		return
	}
	wire.WriteJSON(writer, http.StatusOK, wire.Object{
		"paging":  wire.Object{"total": len(u.orders), "offset": offset, "limit": limit},
		"results": u.orders[min(offset, len(u.orders)):min(offset+limit, len(u.orders))],
	})
}

func (u *User) servePackDocuments(writer http.ResponseWriter, request *http.Request) {
	documents, exists := u.packDocuments[request.PathValue("pack")]
	if !exists {
		writeError(writer, http.StatusNotFound, "not_found")
		return
	}
	wire.WriteJSON(writer, http.StatusOK, wire.Object{"fiscal_documents": documents})
}

func (u *User) serveContent(writer http.ResponseWriter, request *http.Request) {
	data, exists := u.contents[request.PathValue("id")]
	if !exists {
		writeError(writer, http.StatusBadRequest, "bad_request")
		return
	}
	wire.WriteBytes(writer, data)
}

func (u *User) servePeriods(writer http.ResponseWriter, request *http.Request) {
	periods := []wire.Object{}
	if request.FormValue("document_type") == "BILL" {
		periods = append(periods, wire.Object{"key": time.Now().Format("2006-01") + "-01", "period_status": "CLOSED"})
	}
	wire.WriteJSON(writer, http.StatusOK, wire.Object{"results": periods})
}

// serveFeeDocuments also lists a document whose PDF does not exist yet.
func (u *User) serveFeeDocuments(writer http.ResponseWriter, _ *http.Request) {
	documents := []wire.Object{{"id": 1, "files": u.feeFiles}, {"id": 2, "files": []wire.Object{}}}
	wire.WriteJSON(writer, http.StatusOK, wire.Object{"offset": 0, "total": len(documents), "results": documents})
}
