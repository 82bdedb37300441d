package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	api "hornero/api/catalogapi"
	"hornero/api/commonapi"
	"hornero/internal/catalog/db"
	"hornero/internal/command"
	"hornero/internal/money"
	"hornero/internal/platform/postgres"
)

// repriceSummary is what the audit log keeps of a change to many prices. The price history has each of them.
type repriceSummary struct {
	Percent      *decimal.Decimal `json:"percent,omitempty"`
	RoundingStep *money.Amount    `json:"rounding_step,omitempty"`
	ChangedCount int              `json:"changed_count"`
}

// SetPrice handles POST /price-items.
func (s *Service) SetPrice(
	ctx context.Context, request api.SetPriceRequestObject,
) (api.SetPriceResponseObject, error) {
	item, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.PriceItem, error) {
		return setPrice(ctx, tx, *request.Body)
	})
	return api.SetPrice201JSONResponse(item), err
}

// RemovePrice handles POST /price-items/{id}/remove.
func (s *Service) RemovePrice(
	ctx context.Context, request api.RemovePriceRequestObject,
) (api.RemovePriceResponseObject, error) {
	item, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.PriceItem, error) {
		return removePrice(ctx, tx, request.ID)
	})
	return api.RemovePrice200JSONResponse(item), err
}

// SavePrices sets prices in listID and audits them as one change.
func SavePrices(ctx context.Context, tx *command.Tx, listID uuid.UUID, prices Prices) error {
	list, err := lockPriceList(ctx, tx, listID, nil)
	if err != nil {
		return err
	}
	_, err = reviseList(ctx, tx, list, prices, repriceSummary{})
	return err
}

// reviseList stores prices in a locked list and returns it with a new version.
func reviseList(
	ctx context.Context, tx *command.Tx, list api.PriceList, prices Prices, summary repriceSummary,
) (_ api.PriceList, err error) {
	if list.Version, err = incrementListVersion(ctx, tx, list.ID); err != nil {
		return list, err
	}
	summary.ChangedCount = len(prices)
	recordPriceListChange(tx, commonapi.VerbReprice, list, nil, summary)
	return list, storePrices(ctx, tx, list, prices)
}

// incrementListVersion makes every earlier reprice preview of listID stale.
func incrementListVersion(ctx context.Context, tx *command.Tx, listID uuid.UUID) (int, error) {
	version, err := db.New(tx).IncrementPriceListVersion(ctx, listID)
	if err != nil {
		return 0, fmt.Errorf("increment version of price list %s: %w", listID, err)
	}
	return version, nil
}

func setPrice(ctx context.Context, tx *command.Tx, body api.PriceEntry) (api.PriceItem, error) {
	list, err := lockPriceList(ctx, tx, body.ListID, nil)
	if err != nil {
		return api.PriceItem{}, err
	}
	if _, err := getPresentationProductID(ctx, tx, []uuid.UUID{list.CompanyID}, body.PresentationID); err != nil {
		return api.PriceItem{}, err
	}
	before, err := findPriceItem(ctx, tx, list.ID, body.PresentationID)
	if err != nil {
		return api.PriceItem{}, err
	}

	if _, err := incrementListVersion(ctx, tx, list.ID); err != nil {
		return api.PriceItem{}, err
	}
	if err := storePrices(ctx, tx, list, Prices{body.PresentationID: body.Price.Decimal}); err != nil {
		return api.PriceItem{}, err
	}
	item, err := findPriceItem(ctx, tx, list.ID, body.PresentationID)
	if err != nil {
		return api.PriceItem{}, err
	}
	recordPriceChange(tx, before, *item)
	return *item, nil
}

func removePrice(ctx context.Context, tx *command.Tx, id uuid.UUID) (api.PriceItem, error) {
	before, err := getPriceItem(ctx, tx, id)
	if err != nil {
		return api.PriceItem{}, err
	}
	if _, err := incrementListVersion(ctx, tx, before.ListID); err != nil {
		return api.PriceItem{}, err
	}
	if err := db.New(tx).ArchivePriceItem(ctx, id); err != nil {
		return api.PriceItem{}, fmt.Errorf("archive price item %s: %w", id, err)
	}

	item := before
	item.Archived = true
	recordPriceChange(tx, &before, item)
	return item, nil
}

// storePrices writes the prices that differ from the list's, each with an entry in its history.
func storePrices(ctx context.Context, tx *command.Tx, list api.PriceList, prices Prices) error {
	params := db.UpsertPricesParams{CompanyID: list.CompanyID, ListID: list.ID, At: tx.Now, UserName: tx.Scope.UserName}
	params.PresentationIDs, params.Prices = prices.splitColumns()
	for range prices {
		params.IDs = append(params.IDs, postgres.NewID())
	}
	if err := db.New(tx).UpsertPrices(ctx, params); err != nil {
		return fmt.Errorf("store %d prices in list %s: %w", len(prices), list.ID, err)
	}
	return nil
}

// findPriceItem returns nil when the list has never had a price for the presentation.
func findPriceItem(ctx context.Context, tx *command.Tx, listID, presentationID uuid.UUID) (*api.PriceItem, error) {
	row, err := db.New(tx).FindPriceItem(ctx, db.FindPriceItemParams{ListID: listID, PresentationID: presentationID})
	switch {
	case postgres.IsNoRows(err):
		return nil, nil
	case err != nil:
		return nil, fmt.Errorf("load price of presentation %s in list %s: %w", presentationID, listID, err)
	}
	return new(mapPriceItem(row)), nil
}

func recordPriceChange(tx *command.Tx, before *api.PriceItem, item api.PriceItem) {
	change := command.Change{
		Entity: commonapi.EntityPriceList, Verb: commonapi.VerbUpdate, EntityID: item.ListID, CompanyID: item.CompanyID,
		Label: fmt.Sprintf("%s · %s (%s)", item.ListName, item.ProductName, item.PresentationName), After: item,
	}
	if before != nil {
		change.Before = *before
	}
	tx.RecordChange(change)
}
