package parties

import (
	"context"

	"hornero/api/commonapi"
	api "hornero/api/partiesapi"
	"hornero/internal/command"
	"hornero/internal/ledger/account"
)

// ListCustomers handles GET /customers.
func (s *Service) ListCustomers(
	ctx context.Context, request api.ListCustomersRequestObject,
) (api.ListCustomersResponseObject, error) {
	page, err := s.listParties(ctx, commonapi.EntityCustomer, api.ListSuppliersParams(request.Params))
	return api.ListCustomers200JSONResponse(page), err
}

// GetCustomer handles GET /customers/{id}.
func (s *Service) GetCustomer(
	ctx context.Context, request api.GetCustomerRequestObject,
) (api.GetCustomerResponseObject, error) {
	party, err := s.getVisibleParty(ctx, commonapi.EntityCustomer, request.ID)
	return api.GetCustomer200JSONResponse(party), err
}

// ListCustomerStatement handles GET /customers/{id}/statement.
func (s *Service) ListCustomerStatement(
	ctx context.Context, request api.ListCustomerStatementRequestObject,
) (api.ListCustomerStatementResponseObject, error) {
	page, err := s.listStatement(ctx, commonapi.EntityCustomer, request.ID, account.StatementParams(request.Params))
	return api.ListCustomerStatement200JSONResponse(page), err
}

// CreateCustomer handles POST /customers.
func (s *Service) CreateCustomer(
	ctx context.Context, request api.CreateCustomerRequestObject,
) (api.CreateCustomerResponseObject, error) {
	party, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Party, error) {
		return createParty(ctx, tx, commonapi.EntityCustomer, *request.Body)
	})
	return api.CreateCustomer201JSONResponse(party), err
}

// UpdateCustomer handles PATCH /customers/{id}.
func (s *Service) UpdateCustomer(
	ctx context.Context, request api.UpdateCustomerRequestObject,
) (api.UpdateCustomerResponseObject, error) {
	party, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Party, error) {
		return updateParty(ctx, tx, commonapi.EntityCustomer, request.ID, *request.Body)
	})
	return api.UpdateCustomer200JSONResponse(party), err
}

// AdjustCustomer handles POST /customers/{id}/adjust.
func (s *Service) AdjustCustomer(
	ctx context.Context, request api.AdjustCustomerRequestObject,
) (api.AdjustCustomerResponseObject, error) {
	party, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.Party, error) {
		customer, err := adjustAccount(ctx, tx, commonapi.EntityCustomer, request.ID, *request.Body)
		if err != nil {
			return api.Party{}, err
		}
		return customer, s.applyCredit(ctx, tx, GetAccountHolder(commonapi.EntityCustomer, customer), request.Body.Currency)
	})
	return api.AdjustCustomer200JSONResponse(party), err
}
