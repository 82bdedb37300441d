package taxes

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/taxesapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/ledger/account"
	"hornero/internal/parties"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/calendar"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
	"hornero/internal/taxes/db"
)

// Payee is a supplier as RG 830 sees it.
type Payee struct {
	SupplierID uuid.UUID
	// IsPaidByAgent is true when the supplier's company is a withholding agent.
	IsPaidByAgent bool
	Profile       api.SupplierTaxProfile
}

// GetSupplierTaxProfile handles GET /suppliers/{id}/tax-profile.
func (s *Service) GetSupplierTaxProfile(
	ctx context.Context, request api.GetSupplierTaxProfileRequestObject,
) (api.GetSupplierTaxProfileResponseObject, error) {
	payee, err := GetPayee(ctx, s.runner.Pool, request.ID)
	return api.GetSupplierTaxProfile200JSONResponse(payee.Profile), err
}

// SaveSupplierTaxProfile handles POST /suppliers/{id}/tax-profile.
func (s *Service) SaveSupplierTaxProfile(
	ctx context.Context, request api.SaveSupplierTaxProfileRequestObject,
) (api.SaveSupplierTaxProfileResponseObject, error) {
	profile, err := command.Run(ctx, s.runner, func(tx *command.Tx) (api.SupplierTaxProfile, error) {
		return *request.Body, saveProfile(ctx, tx, request.ID, *request.Body)
	})
	return api.SaveSupplierTaxProfile200JSONResponse(profile), err
}

// GetPayee returns a supplier of the caller's companies.
func GetPayee(ctx context.Context, querier postgres.Querier, supplierID uuid.UUID) (Payee, error) {
	row, err := db.New(querier).GetTaxProfile(ctx, db.GetTaxProfileParams{
		SupplierID: supplierID, CompanyIDs: access.GetScope(ctx).CompanyIDs,
	})
	profile := api.SupplierTaxProfile{
		IncomeTaxStatus: optional.Convert[api.IncomeTaxStatus](row.IncomeTaxStatus),
		RegimeCode:      row.RegimeCode,
		ExcludedUntil:   row.ExcludedUntil,
	}
	payee := Payee{SupplierID: supplierID, IsPaidByAgent: row.IsWithholdingAgent, Profile: profile}
	return payee, postgres.WrapLookupError(err, commonapi.EntitySupplier, supplierID)
}

func saveProfile(ctx context.Context, tx *command.Tx, supplierID uuid.UUID, profile api.SupplierTaxProfile) error {
	supplier, err := parties.GetParty(ctx, tx, commonapi.EntitySupplier, supplierID)
	if err != nil {
		return err
	}
	if err := validateProfile(ctx, tx, profile); err != nil {
		return err
	}
	if _, err := account.LockAccount(ctx, tx, supplierID); err != nil {
		return err
	}
	before, err := GetPayee(ctx, tx, supplierID)
	if err != nil {
		return err
	}

	err = db.New(tx).UpsertTaxProfile(ctx, db.UpsertTaxProfileParams{
		SupplierID: supplierID, IncomeTaxStatus: string(*profile.IncomeTaxStatus),
		RegimeCode: profile.RegimeCode, ExcludedUntil: profile.ExcludedUntil,
	})
	if err != nil {
		return fmt.Errorf("store tax profile of supplier %s: %w", supplierID, err)
	}
	tx.RecordChange(command.Change{
		Entity: commonapi.EntitySupplier, Verb: commonapi.VerbUpdate, EntityID: supplierID, CompanyID: supplier.CompanyID,
		Label: supplier.Name, Before: before.Profile, After: profile,
	})
	return nil
}

func validateProfile(ctx context.Context, tx *command.Tx, profile api.SupplierTaxProfile) error {
	switch {
	case profile.IncomeTaxStatus == nil:
		return apperror.InvalidField("income_tax_status", "required", "a tax profile requires income_tax_status")
	case profile.RegimeCode == nil && isSubjectToWithholding(*profile.IncomeTaxStatus):
		return apperror.InvalidField("regime_code", "required", "status %s requires regime_code", *profile.IncomeTaxStatus)
	case profile.RegimeCode == nil:
		return nil
	}

	regime, err := findRegimeInForce(ctx, tx, *profile.RegimeCode, calendar.MaxDate)
	if err == nil && regime == nil {
		return apperror.InvalidField("regime_code", "invalid", "no withholding regime has code %d", *profile.RegimeCode)
	}
	return err
}

func isSubjectToWithholding(status api.IncomeTaxStatus) bool {
	return status == api.IncomeTaxStatusRegistered || status == api.IncomeTaxStatusUnregistered
}
