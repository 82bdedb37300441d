package access

import (
	"github.com/google/uuid"

	api "hornero/api/commonapi"
)

// pickListPermissions lists, for each entity, the permissions whose forms choose from its records.
var pickListPermissions = map[api.Entity][]api.Permission{
	api.EntityUser: {
		api.PermissionAuditView, api.PermissionCashManage, api.PermissionExpensesViewAll, api.PermissionOrdersViewAll,
		api.PermissionOrdersDispatch, api.PermissionDeliveriesViewAll, api.PermissionPaymentsViewAll, api.PermissionHrManage,
	},
	api.EntitySupplier: {api.PermissionSuppliersManage, api.PermissionPaymentOrdersPrepare, api.PermissionReceiptsCreate},
	api.EntityCustomer: {api.PermissionCustomersManage, api.PermissionOrdersCreate, api.PermissionOrdersViewAll},
	api.EntityProduct: {
		api.PermissionProductsManage, api.PermissionProductsPrices, api.PermissionProductsAdjust,
		api.PermissionOrdersCreate, api.PermissionProductionManage, api.PermissionReceiptsCreate,
	},
	api.EntityPriceList:         {api.PermissionCustomersManage, api.PermissionOrdersCreate},
	api.EntityRegister:          {api.PermissionCashManage},
	api.EntityRecipe:            {api.PermissionProductionManage},
	api.EntityProductionOrder:   {api.PermissionProductionManage, api.PermissionProductionReport},
	api.EntityInvoice:           {api.PermissionPaymentOrdersPrepare, api.PermissionReceiptsCreate},
	api.EntityEmployee:          {api.PermissionHrPayStubs},
	api.EntityWithholdingRegime: {api.PermissionPaymentOrdersPrepare},
}

// CanPickRecord reports whether the caller reads the records of entity in companyID as a pick list. That admits
// their live events, but not their audit events. companyID is uuid.Nil for records of the whole organization.
func (s Scope) CanPickRecord(entity api.Entity, companyID uuid.UUID) bool {
	if companyID != uuid.Nil && !s.HasCompany(companyID) {
		return false
	}
	return entity == api.EntityCategory || entity == api.EntityCompany || s.HasPermission(pickListPermissions[entity]...)
}
