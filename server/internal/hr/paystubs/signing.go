package paystubs

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"hornero/api/commonapi"
	api "hornero/api/paystubsapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/files"
	"hornero/internal/hr/paystubs/db"
	"hornero/internal/notifications"
	"hornero/internal/platform/apperror"
	"hornero/internal/platform/optional"
)

// SignPayStub handles POST /pay-stubs/{id}/sign.
func (s *Service) SignPayStub(
	ctx context.Context, request api.SignPayStubRequestObject,
) (api.SignPayStubResponseObject, error) {
	signature, preparationError := s.prepareSignature(ctx, request.ID, *request.Body)
	stub, err := runPrepared(ctx, s.runner, preparationError, func(tx *command.Tx) (api.PayStub, error) {
		return signStub(ctx, tx, signature, request.Body.Version)
	})
	return api.SignPayStub200JSONResponse(stub), err
}

// prepareSignature validates body and stores the signed copy, which is not attached yet.
func (s *Service) prepareSignature(
	ctx context.Context, id uuid.UUID, body api.PayStubSignature,
) (db.SignPayStubParams, error) {
	signature := db.SignPayStubParams{
		ID:           id,
		SignedAt:     s.runner.Now().Truncate(time.Microsecond),
		SignedBy:     access.GetScope(ctx).UserID,
		SignatureKey: body.SignatureKey,
		InAgreement:  optional.GetOr(body.InAgreement, true),
		Comment:      strings.TrimSpace(optional.GetOr(body.Comment, "")),
	}
	stub, err := s.getVisibleStub(ctx, id)
	if err != nil {
		return signature, err
	}
	if err := checkSigner(stub, signature.SignedBy); err != nil {
		return signature, err
	}
	if !signature.InAgreement && signature.Comment == "" {
		return signature, apperror.InvalidField("comment", "required", "comment is required when in_agreement is false")
	}

	drawing, err := s.loadDrawing(ctx, body.SignatureKey)
	if err != nil {
		return signature, err
	}
	original, err := s.files.ReadContent(ctx, stub.FileKey)
	if err != nil {
		return signature, err
	}
	signature.FileSha256 = fmt.Sprintf("%x", sha256.Sum256(original))
	signaturePage, err := s.renderSignaturePage(ctx, stub, signature, drawing)
	if err != nil {
		return signature, err
	}
	signedCopy, err := appendPage(ctx, original, signaturePage)
	if err != nil {
		return signature, fmt.Errorf("build signed copy of pay stub %s: %w", id, err)
	}

	file, err := s.files.StoreFile(ctx, formatFileName(stub.Period+"-firmado"), signedCopy)
	signature.SignedFileKey = file.Key
	return signature, err
}

func signStub(ctx context.Context, tx *command.Tx, signature db.SignPayStubParams, version *int) (api.PayStub, error) {
	id := signature.ID
	before, err := lockStub(ctx, tx, id)
	if err != nil {
		return before, err
	}
	if err := cmp.Or(checkSigner(before, tx.Scope.UserID), command.CheckVersion(version, before.Version)); err != nil {
		return before, err
	}
	if err := attachStubFile(ctx, tx, id, signature.SignatureKey, "signature_key", files.ImageTypes); err != nil {
		return before, err
	}
	if err := attachStubFile(ctx, tx, id, signature.SignedFileKey, "signed_file_key", pdfTypes); err != nil {
		return before, err
	}
	if err := db.New(tx).SignPayStub(ctx, signature); err != nil {
		return before, fmt.Errorf("sign pay stub %s: %w", id, err)
	}

	if err := notifications.Resolve(ctx, tx, id); err != nil {
		return before, err
	}
	stub, err := getStub(ctx, tx, id, nil)
	if err != nil {
		return stub, err
	}
	recordChange(tx, commonapi.VerbSign, &before, &stub)
	return stub, nil
}

func checkSigner(stub api.PayStub, userID uuid.UUID) error {
	switch {
	case !optional.IsEqual(stub.EmployeeUserID, &userID):
		return apperror.Forbidden("pay stub %s belongs to another user", stub.ID)
	case stub.SignedAt != nil:
		return newAlreadySignedError(stub)
	case !isAwaitingSignature(stub):
		return apperror.Conflict("wrong_status", "pay stub is unsent or voided")
	default:
		return nil
	}
}

func newAlreadySignedError(stub api.PayStub) error {
	return apperror.Conflict("already_signed", "pay stub %s is already signed", stub.ID)
}
