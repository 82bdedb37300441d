package organizations

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	spec "hornero/api"
	"hornero/api/authapi"
	api "hornero/api/commonapi"
	"hornero/internal/command"
	"hornero/internal/organizations/db"
	"hornero/internal/platform/postgres"
)

type defaultRole struct {
	key         authapi.RoleKey
	name        string
	permissions []api.Permission
}

// jobRoles are the default roles other than the administrator, who has every permission but cash.overdraft.
var jobRoles = []defaultRole{
	{authapi.RoleKeyAccountant, "Contador", []api.Permission{
		api.PermissionInvoicesView, api.PermissionInvoicesCreate, api.PermissionInvoicesApprove, api.PermissionInvoicesVoid,
		api.PermissionSuppliersView, api.PermissionSuppliersManage, api.PermissionSuppliersAdjust,
		api.PermissionCustomersView, api.PermissionCustomersAdjust, api.PermissionCashView, api.PermissionCashViewAll,
		api.PermissionPaymentOrdersView, api.PermissionPaymentOrdersPrepare, api.PermissionPaymentOrdersApprove,
		api.PermissionPaymentOrdersPay, api.PermissionPaymentOrdersVoid, api.PermissionExpensesViewAll,
		api.PermissionReportsView, api.PermissionTaxesView, api.PermissionTaxesManage,
	}},
	{authapi.RoleKeyCashier, "Tesorero", []api.Permission{
		api.PermissionCashView, api.PermissionCashViewAll, api.PermissionCashCreate, api.PermissionCashTransfer,
		api.PermissionCashVoid, api.PermissionCashManage, api.PermissionSuppliersView, api.PermissionCustomersView,
		api.PermissionPaymentOrdersView, api.PermissionPaymentOrdersPrepare, api.PermissionPaymentOrdersPay,
		api.PermissionExpensesCreate, api.PermissionExpensesViewAll, api.PermissionExpensesReimburse,
		api.PermissionExpensesVoid, api.PermissionPaymentsCollect, api.PermissionPaymentsViewAll, api.PermissionPaymentsVoid,
	}},
	{authapi.RoleKeySeller, "Vendedor", []api.Permission{
		api.PermissionOrdersCreate, api.PermissionCustomersView, api.PermissionCustomersManage, api.PermissionExpensesCreate,
	}},
	{authapi.RoleKeyOperator, "Operario", []api.Permission{
		api.PermissionProductsView, api.PermissionProductsAdjust,
		api.PermissionProductionView, api.PermissionProductionManage, api.PermissionProductionReport,
		api.PermissionReceiptsView, api.PermissionReceiptsCreate,
	}},
	{authapi.RoleKeyDriver, "Repartidor", []api.Permission{
		api.PermissionDeliveriesDeliver, api.PermissionPaymentsCollect, api.PermissionCashView, api.PermissionExpensesCreate,
	}},
	{authapi.RoleKeyHrOfficer, "Recursos humanos", []api.Permission{
		api.PermissionHrView, api.PermissionHrManage, api.PermissionHrPayStubs,
	}},
	{authapi.RoleKeyEmployee, "Empleado", []api.Permission{}},
}

// createDefaultRoles inserts the eight default roles and returns the administrator's id.
func createDefaultRoles(ctx context.Context, tx *command.Tx) (uuid.UUID, error) {
	for _, role := range jobRoles {
		if _, err := insertDefaultRole(ctx, tx, role); err != nil {
			return uuid.Nil, err
		}
	}

	document, err := spec.LoadRequestSpec()
	if err != nil {
		return uuid.Nil, err
	}
	administrator := defaultRole{key: authapi.RoleKeyAdministrator, name: "Administrador"}
	for _, value := range document.Components.Schemas["Permission"].Value.Enum {
		if permission := api.Permission(value.(string)); permission != api.PermissionCashOverdraft {
			administrator.permissions = append(administrator.permissions, permission)
		}
	}
	return insertDefaultRole(ctx, tx, administrator)
}

func insertDefaultRole(ctx context.Context, tx *command.Tx, role defaultRole) (uuid.UUID, error) {
	id := postgres.NewID()
	err := db.New(tx).InsertRole(ctx, db.InsertRoleParams{
		ID: id, OrgID: tx.Scope.OrgID, Key: new(string(role.key)), Name: role.name, Permissions: role.permissions,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert default role %s: %w", role.key, err)
	}
	return id, nil
}
