package access

import (
	"slices"

	"github.com/google/uuid"

	api "hornero/api/commonapi"
)

// viewAllPermissions lists, for each entity, the permissions that show all of its records in the membership's
// companies. Without any of them a user sees only the records that they own.
var viewAllPermissions = map[api.Entity][]api.Permission{
	api.EntitySession:      {api.PermissionUsersManage},
	api.EntityOrganization: {api.PermissionCompaniesManage},
	api.EntityCompany:      {api.PermissionCompaniesManage},
	api.EntityUser:         {api.PermissionUsersManage},
	api.EntityRole:         {api.PermissionRolesManage, api.PermissionUsersManage},
	api.EntityChannel:      {api.PermissionChannelsManage},

	api.EntityDocument: {api.PermissionInvoicesView},
	api.EntityInvoice:  {api.PermissionInvoicesView},
	api.EntitySupplier: {api.PermissionSuppliersView},
	api.EntityCustomer: {api.PermissionCustomersView},

	api.EntityRegister:     {api.PermissionCashViewAll},
	api.EntityCategory:     {api.PermissionCashViewAll, api.PermissionCashManage},
	api.EntityCashMovement: {api.PermissionCashViewAll},
	api.EntityTransfer:     {api.PermissionCashViewAll},
	api.EntityPaymentOrder: {
		api.PermissionPaymentOrdersView, api.PermissionPaymentOrdersPrepare, api.PermissionPaymentOrdersApprove,
		api.PermissionPaymentOrdersPay, api.PermissionPaymentOrdersVoid,
	},
	api.EntityExpense: {api.PermissionExpensesViewAll},

	api.EntityProduct:          {api.PermissionProductsView},
	api.EntityPriceList:        {api.PermissionProductsPrices},
	api.EntityRecipe:           {api.PermissionProductionView},
	api.EntityProductionOrder:  {api.PermissionProductionView},
	api.EntityProductionReport: {api.PermissionProductionView},
	api.EntityReceipt:          {api.PermissionReceiptsView},

	api.EntityOrder:   {api.PermissionOrdersViewAll, api.PermissionDeliveriesViewAll},
	api.EntityPayment: {api.PermissionPaymentsViewAll},

	api.EntityEmployee:         {api.PermissionHrView, api.PermissionHrManage},
	api.EntityEmployeeDocument: {api.PermissionHrView, api.PermissionHrManage},
	api.EntityHrNotice:         {api.PermissionHrView, api.PermissionHrManage},
	api.EntityPayStub:          {api.PermissionHrPayStubs},
	api.EntityPayStubUpload:    {api.PermissionHrPayStubs},
	api.EntityChatLink:         {api.PermissionHrPayStubs},

	api.EntitySpreadsheetImport: {api.PermissionAuditView},
	api.EntityVATPeriod:         {api.PermissionTaxesView},
	api.EntityWithholdingRegime: {api.PermissionTaxesView},
	api.EntityReconciliation:    {api.PermissionTaxesView},
}

// CanViewAll reports whether the caller may see records of entity that belong to other users.
func (s Scope) CanViewAll(entity api.Entity) bool {
	return s.HasPermission(viewAllPermissions[entity]...)
}

// CanViewRecord reports whether the caller may see a record of entity. companyID is uuid.Nil for a record of
// the whole organization.
func (s Scope) CanViewRecord(entity api.Entity, companyID uuid.UUID, ownerIDs []uuid.UUID) bool {
	if companyID != uuid.Nil && !s.HasCompany(companyID) {
		return false
	}
	return s.CanViewAll(entity) || slices.Contains(ownerIDs, s.UserID)
}

// ListViewAllEntities returns the entities for which CanViewAll is true.
func (s Scope) ListViewAllEntities() []string {
	entities := []string{}
	for entity := range viewAllPermissions {
		if s.CanViewAll(entity) {
			entities = append(entities, string(entity))
		}
	}
	return entities
}
