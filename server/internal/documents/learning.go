package documents

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"hornero/api/invoicesapi"
	"hornero/internal/command"
	"hornero/internal/documents/db"
	"hornero/internal/extraction/fields"
	"hornero/internal/platform/optional"
	"hornero/internal/platform/postgres"
)

// loadHints returns what the extractor may assume about the parties of document, and the companies that its
// recipient can be, by tax ID.
func (s *Service) loadHints(ctx context.Context, document db.Document) (fields.Hints, map[string]uuid.UUID, error) {
	queries := db.New(s.runner.Pool)
	hints, candidateCompanies := fields.Hints{Suppliers: map[string]fields.KnownSupplier{}}, map[string]uuid.UUID{}

	companies, err := queries.ListCompanyTaxIDs(ctx, document.OrgID)
	if err != nil {
		return hints, nil, fmt.Errorf("list companies of organization %s: %w", document.OrgID, err)
	}
	for _, company := range companies {
		hints.OwnTaxIDs = append(hints.OwnTaxIDs, company.TaxID)
		if slices.Contains(document.CandidateCompanyIDs, company.ID) {
			candidateCompanies[company.TaxID] = company.ID
		}
	}

	suppliers, err := queries.ListKnownSuppliers(ctx, document.CandidateCompanyIDs)
	if err != nil {
		return hints, nil, fmt.Errorf("list suppliers for document %s: %w", document.ID, err)
	}
	for _, supplier := range suppliers {
		profile := optional.GetOr(supplier.Profile, fields.Profile{})
		hints.Suppliers[supplier.TaxID] = fields.KnownSupplier{Name: supplier.Name, Profile: profile}
	}
	return hints, candidateCompanies, nil
}

// learnFromApproval updates the supplier's profile from the invoice that a reviewer made of a document.
func learnFromApproval(ctx context.Context, tx *command.Tx, documentID uuid.UUID, invoice invoicesapi.Invoice) error {
	queries := db.New(tx)
	row, err := queries.GetTraceAndProfile(ctx, db.GetTraceAndProfileParams{
		DocumentID: documentID, SupplierID: invoice.SupplierID,
	})
	if postgres.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load trace of document %s: %w", documentID, err)
	}

	profile := fields.UpdateProfile(optional.GetOr(row.Profile, fields.Profile{}), row.Trace, invoice)
	params := db.UpsertProfileParams{SupplierID: invoice.SupplierID, Profile: &profile}
	if err := queries.UpsertProfile(ctx, params); err != nil {
		return fmt.Errorf("store profile of supplier %s: %w", invoice.SupplierID, err)
	}
	return nil
}
