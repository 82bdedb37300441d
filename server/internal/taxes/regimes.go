// Package taxes holds the tax rules that invoices and payment orders apply: RG 830 income tax withholding, with its
// dated regimes and the suppliers' profiles, and the closing of VAT periods.
package taxes

import (
	"context"
	"fmt"

	"hornero/api/commonapi"
	api "hornero/api/taxesapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/money"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/postgres"
	"hornero/internal/taxes/db"
)

// Service implements the regime, tax profile and VAT period routes.
type Service struct {
	runner *command.Runner
}

// NewService returns the tax service.
func NewService(runner *command.Runner) *Service {
	return &Service{runner: runner}
}

// ListWithholdingRegimes handles GET /withholding-regimes.
func (s *Service) ListWithholdingRegimes(
	ctx context.Context, _ api.ListWithholdingRegimesRequestObject,
) (api.ListWithholdingRegimesResponseObject, error) {
	rows, err := db.New(s.runner.Pool).ListRegimes(ctx, access.GetScope(ctx).OrgID)
	if err != nil {
		return nil, fmt.Errorf("list withholding regimes: %w", err)
	}
	items := make([]api.WithholdingRegime, len(rows))
	for index, row := range rows {
		items[index] = mapRegime(row)
	}
	return api.ListWithholdingRegimes200JSONResponse{Items: items}, nil
}

// SaveWithholdingRegime handles POST /withholding-regimes.
func (s *Service) SaveWithholdingRegime(
	ctx context.Context, request api.SaveWithholdingRegimeRequestObject,
) (api.SaveWithholdingRegimeResponseObject, error) {
	regime, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.WithholdingRegime, error) {
		return saveRegime(ctx, tx, *request.Body)
	})
	return api.SaveWithholdingRegime201JSONResponse(regime), err
}

// DeleteWithholdingRegime handles DELETE /withholding-regimes/{id}.
func (s *Service) DeleteWithholdingRegime(
	ctx context.Context, request api.DeleteWithholdingRegimeRequestObject,
) (api.DeleteWithholdingRegimeResponseObject, error) {
	err := command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		row, err := db.New(tx).DeleteRegime(ctx, db.DeleteRegimeParams{ID: request.ID, OrgID: tx.Scope.OrgID})
		if err != nil {
			return postgres.WrapLookupError(err, commonapi.EntityWithholdingRegime, request.ID)
		}
		change := describeRegimeChange(row, commonapi.VerbDelete)
		change.Before = mapRegime(row)
		tx.RecordChange(change)
		return nil
	})
	return api.DeleteWithholdingRegime204Response{}, err
}

func saveRegime(ctx context.Context, tx *command.Tx, body api.WithholdingRegimeFields) (api.WithholdingRegime, error) {
	if err := validateScale(body.Scale); err != nil {
		return api.WithholdingRegime{}, err
	}
	previous, err := findRegimeInForce(ctx, tx, body.Code, body.ValidFrom)
	if err != nil {
		return api.WithholdingRegime{}, err
	}
	row, err := db.New(tx).UpsertRegime(ctx, db.UpsertRegimeParams{
		ID:                             postgres.NewID(),
		OrgID:                          tx.Scope.OrgID,
		Code:                           body.Code,
		ValidFrom:                      body.ValidFrom,
		Name:                           body.Name,
		NonTaxableMinimum:              body.NonTaxableMinimum.Decimal,
		Scale:                          body.Scale,
		MinimumWithholding:             body.MinimumWithholding.Decimal,
		UnregisteredRate:               body.UnregisteredRate,
		UnregisteredMinimumWithholding: body.UnregisteredMinimumWithholding.Decimal,
	})
	if err != nil {
		return api.WithholdingRegime{}, fmt.Errorf("store withholding regime %d: %w", body.Code, err)
	}

	regime, change := mapRegime(row), describeRegimeChange(row, commonapi.VerbCreate)
	change.After = regime
	if previous != nil {
		change.Verb, change.Before = commonapi.VerbUpdate, previous
	}
	tx.RecordChange(change)
	return regime, nil
}

func validateScale(scale []api.WithholdingBracket) error {
	if !scale[0].LowerBound.IsZero() {
		return apperror.InvalidField("scale.0.lower_bound", "scale_not_ascending", "the first lower_bound must be 0")
	}
	for index := 1; index < len(scale); index++ {
		if !scale[index].LowerBound.GreaterThan(scale[index-1].LowerBound.Decimal) {
			return apperror.InvalidField(fmt.Sprintf("scale.%d.lower_bound", index), "scale_not_ascending",
				"lower_bound %s does not exceed the previous one", scale[index].LowerBound)
		}
	}
	return nil
}

// findRegimeInForce returns the version of regime code that applies on date, or nil.
func findRegimeInForce(ctx context.Context, tx *command.Tx, code int, date calendar.Date) (*api.WithholdingRegime, error) {
	row, err := db.New(tx).FindRegimeInForce(ctx, db.FindRegimeInForceParams{OrgID: tx.Scope.OrgID, Code: code, Date: date})
	switch {
	case postgres.IsNoRows(err):
		return nil, nil
	case err != nil:
		return nil, fmt.Errorf("find withholding regime %d on %s: %w", code, date, err)
	}
	return new(mapRegime(row)), nil
}

func describeRegimeChange(row db.WithholdingRegime, verb commonapi.Verb) command.Change {
	return command.Change{
		Entity: commonapi.EntityWithholdingRegime, Verb: verb, EntityID: row.ID, Label: fmt.Sprintf("%d %s", row.Code, row.Name),
	}
}

func mapRegime(row db.WithholdingRegime) api.WithholdingRegime {
	return api.WithholdingRegime{
		ID:                             row.ID,
		IsBuiltIn:                      row.OrgID == nil,
		Code:                           row.Code,
		ValidFrom:                      row.ValidFrom,
		Name:                           row.Name,
		NonTaxableMinimum:              money.NewAmount(row.NonTaxableMinimum),
		Scale:                          row.Scale,
		MinimumWithholding:             money.NewAmount(row.MinimumWithholding),
		UnregisteredRate:               row.UnregisteredRate,
		UnregisteredMinimumWithholding: money.NewAmount(row.UnregisteredMinimumWithholding),
	}
}
