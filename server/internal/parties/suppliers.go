package parties

import (
	"context"

	"hornero/api/commonapi"
	api "hornero/api/partiesapi"
	"hornero/internal/command"
)

// ListSuppliers handles GET /suppliers.
func (s *Service) ListSuppliers(
	ctx context.Context, request api.ListSuppliersRequestObject,
) (api.ListSuppliersResponseObject, error) {
	page, err := s.listParties(ctx, commonapi.EntitySupplier, request.Params)
	return api.ListSuppliers200JSONResponse(page), err
}

// GetSupplier handles GET /suppliers/{id}.
func (s *Service) GetSupplier(
	ctx context.Context, request api.GetSupplierRequestObject,
) (api.GetSupplierResponseObject, error) {
	party, err := s.getVisibleParty(ctx, commonapi.EntitySupplier, request.ID)
	return api.GetSupplier200JSONResponse(party), err
}

// ListSupplierStatement handles GET /suppliers/{id}/statement.
func (s *Service) ListSupplierStatement(
	ctx context.Context, request api.ListSupplierStatementRequestObject,
) (api.ListSupplierStatementResponseObject, error) {
	page, err := s.listStatement(ctx, commonapi.EntitySupplier, request.ID, request.Params)
	return api.ListSupplierStatement200JSONResponse(page), err
}

// CreateSupplier handles POST /suppliers.
func (s *Service) CreateSupplier(
	ctx context.Context, request api.CreateSupplierRequestObject,
) (api.CreateSupplierResponseObject, error) {
	party, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Party, error) {
		return createParty(ctx, tx, commonapi.EntitySupplier, *request.Body)
	})
	return api.CreateSupplier201JSONResponse(party), err
}

// UpdateSupplier handles PATCH /suppliers/{id}.
func (s *Service) UpdateSupplier(
	ctx context.Context, request api.UpdateSupplierRequestObject,
) (api.UpdateSupplierResponseObject, error) {
	party, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Party, error) {
		return updateParty(ctx, tx, commonapi.EntitySupplier, request.ID, *request.Body)
	})
	return api.UpdateSupplier200JSONResponse(party), err
}

// AdjustSupplier handles POST /suppliers/{id}/adjust.
func (s *Service) AdjustSupplier(
	ctx context.Context, request api.AdjustSupplierRequestObject,
) (api.AdjustSupplierResponseObject, error) {
	party, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Party, error) {
		return adjustAccount(ctx, tx, commonapi.EntitySupplier, request.ID, *request.Body)
	})
	return api.AdjustSupplier200JSONResponse(party), err
}
